function createProject(platform, roots) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: roots.map((root) => `<rootDir>/${root}`),
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        {
          configFile: require.resolve("./test/setup/babel.config.js"),
          // The preset's caller, plus the phones' engine. Without it Babel also compiles classes and block scopes.
          caller: {
            name: "metro",
            bundler: "jest",
            platform,
            engine: "hermes",
          },
        },
      ],
    },
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: [
      "react-native-gesture-handler/jestSetup",
      "<rootDir>/test/setup/native-mocks.ts",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/setup/reset-state.ts"],
  };
}

process.env.EXPO_PUBLIC_API_URL = "https://api.rampside.example";
process.env.EXPO_PUBLIC_TERMS_URL = "https://rampside.example/terms";
process.env.EXPO_PUBLIC_PRIVACY_URL = "https://rampside.example/privacy";
process.env.EXPO_PUBLIC_SUPPORT_EMAIL = "support@rampside.example";
process.env.TZ = "America/New_York";

module.exports = {
  projects: [
    createProject("ios", ["src", "test"]),
    // ESLint keeps Platform inside these directories, so no other code differs on Android.
    createProject("android", ["src/native", "src/components/ui"]),
  ],
  testTimeout: 60_000,
};
