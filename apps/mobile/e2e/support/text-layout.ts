/** Emulates a phone's text size setting, which a browser lacks, including each text's own limit. */
export function scaleText(page, scale) {
  return page.evaluate((requestedScale) => {
    function getAllowedScale(element) {
      const fiber =
        element[
          Object.keys(element).find((key) => key.startsWith("__reactFiber"))
        ];
      let component = fiber.return;
      while (!component.type?.displayName?.startsWith("Text"))
        component = component.return;
      const props = component.memoizedProps;
      return props.allowFontScaling === false
        ? 1
        : Math.min(requestedScale, props.maxFontSizeMultiplier ?? Infinity);
    }

    for (const element of document.querySelectorAll('[dir="auto"]')) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const allowedScale = getAllowedScale(element);
      element.style.fontSize = `${parseFloat(fontSize) * allowedScale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * allowedScale}px`;
    }
  }, scale);
}

/** Returns each visible text that runs past the side of the screen or of its own box, outside a horizontal scroller. */
export function findClippedTexts(page) {
  return page.evaluate(() => {
    const isInScroller = (element) =>
      element !== null &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
        isInScroller(element.parentElement));
    return [...document.querySelectorAll('[dir="auto"]:not(input, textarea)')]
      .filter(
        (element) =>
          element.checkVisibility({ visibilityProperty: true }) &&
          !element.closest('[aria-hidden="true"]') &&
          !isInScroller(element),
      )
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        const parentRight = element.parentElement.getBoundingClientRect().right;
        return (
          left < -1 ||
          right > Math.min(innerWidth, parentRight) + 1 ||
          element.scrollWidth > element.clientWidth + 1
        );
      })
      .map((element) => element.textContent);
  });
}
