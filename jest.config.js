function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/test"],
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: [
      "react-native-gesture-handler/jestSetup",
      "<rootDir>/test/setup/native-mocks.ts",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/setup/reset-state.ts"],
  };
}

process.env.EXPO_PUBLIC_API_URL = "https://api.rampside.example";
process.env.TZ = "America/New_York";

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  testTimeout: 60_000,
};
