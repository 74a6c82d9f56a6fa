<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #faf6ef;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #15110d;
        }
      }
      #root {
        display: flex;
      }
      /* A multiline input grows with its text, as it does on a phone. */
      textarea {
        field-sizing: content;
      }
      :has(> [style*="reading-order"]) {
        reading-flow: source-order;
      }
      :focus-visible {
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>Valinch needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
