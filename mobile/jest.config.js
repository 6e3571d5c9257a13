const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "@formatjs",
];
const PLATFORM_TEST_DIRECTORIES = "(components|device|screens)";

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/test/@${PLATFORM_TEST_DIRECTORIES}/**/*.test.js`],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/support/setUpNativeMocks.js"],
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "logic",
      testEnvironment: "node",
      testMatch: ["<rootDir>/test/**/*.test.js"],
      testPathIgnorePatterns: [`<rootDir>/test/${PLATFORM_TEST_DIRECTORIES}/`],
      transformIgnorePatterns: ["/node_modules/(?!get-port/)"],
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
