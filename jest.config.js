const ES_MODULE_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "phosphor-react-native",
  "rettime",
  "until-async",
  "@open-draft",
];

function createProject(platform) {
  const preset = `jest-expo/${platform}`;
  const { transform } = require(`${preset}/jest-preset`);
  return {
    preset,
    displayName: platform,
    roots: ["<rootDir>/src"],
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/mockNativeModules.ts"],
    setupFilesAfterEnv: ["<rootDir>/test/setUpTests.ts"],
    transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [`/node_modules/(?!(.*/node_modules/)?(${ES_MODULE_PACKAGES.join("|")}))`],
    clearMocks: true,
    // React schedules its work with these, and a task lost when the real timers return would stall later tests.
    fakeTimers: { doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] },
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  // The first test of a file also compiles the screens that it renders.
  testTimeout: 120_000,
};
