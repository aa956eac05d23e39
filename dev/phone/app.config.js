const { existsSync } = require("node:fs");
const path = require("node:path");
const { getConfig } = require("expo/config");

const repositoryRoot = path.join(__dirname, "../..");
const settingsPath = path.join(repositoryRoot, ".env");

// This entry runs inside the root project's development build, so it uses the same settings.
if (existsSync(settingsPath)) {
  process.loadEnvFile(settingsPath);
}

const { name, slug, scheme, platforms, ios, android, extra } = getConfig(
  repositoryRoot,
  { skipPlugins: true },
).exp;

module.exports = {
  name,
  slug,
  scheme,
  platforms,
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
  extra,
};
