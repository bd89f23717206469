// `expo start` has no entry option, so this directory is a second Expo project with its own entry point.
const { name, slug, version, scheme, orientation, userInterfaceStyle } = require("../app.json").expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ["ios", "android", "web"],
  web: { output: "single", favicon: "../assets/splash.png" },
};
