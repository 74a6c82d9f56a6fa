import releaseConfig from "../app.json";

const { name, slug, scheme, version, userInterfaceStyle, web, experiments } =
  releaseConfig.expo;

// The dev entry runs only in a browser and in Expo Go, so it needs no native build settings.
export default {
  expo: {
    name,
    slug,
    scheme,
    version,
    userInterfaceStyle,
    icon: "./assets/icon.png",
    web: { ...web, favicon: "./assets/favicon.png" },
    experiments,
    extra: { router: { sitemap: false } },
    platforms: ["ios", "android", "web"],
  },
};
