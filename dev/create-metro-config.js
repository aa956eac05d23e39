const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const IMPORTED_DIRECTORIES = [
  "assets",
  "dev",
  "node_modules",
  "server/data",
  "src",
];

/** A dev entry is its own Expo project, so Metro must also watch what it imports from the repository root. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = IMPORTED_DIRECTORIES.map((directory) =>
    path.join(projectRoot, "../..", directory),
  );
  return config;
};
