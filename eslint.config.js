const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");

const importBoundaries = [
  {
    target: ["./src", "./index.ts"],
    from: ["./dev", "./test", "./e2e"],
    message: "Pass the stand-in to <App> from a dev entry.",
  },
  {
    target: [
      "./src/components",
      "./src/api",
      "./src/hooks",
      "./src/store",
      "./src/outbox",
      "./src/realtime",
      "./src/device",
    ],
    from: "./src/screens",
    message: "Move the shared code out of src/screens.",
  },
  {
    target: ["./src/components/ui", "./src/theme"],
    from: ["./src/api", "./src/store", "./src/navigation"],
    message: "UI components know no domain. Take the value as a prop.",
  },
  {
    target: ["./src/theme", "./src/utils", "./src/api"],
    from: ["./src/components", "./src/screens"],
    message:
      "Imports run from screens to components and api, then to theme and utils.",
  },
];

module.exports = defineConfig(
  {
    ignores: [
      "server",
      "**/dist",
      "**/.expo",
      "src/api/generated",
      "android",
      "ios",
    ],
  },
  expoConfig,
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      // tsc checks these, and the plugin would parse every dependency to repeat it.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",

      // Playwright's fixtures and React Navigation's global types require these forms.
      "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
    },
  },
  {
    files: ["index.ts", "{src,dev,scripts}/**/*.{ts,tsx}"],
    ignores: ["**/*.test.*"],
    rules: {
      "@typescript-eslint/consistent-type-assertions": [
        "error",
        { assertionStyle: "never" },
      ],
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones: importBoundaries }],
      "no-empty": "error",
      "no-restricted-globals": [
        "error",
        {
          name: "__DEV__",
          message: "Put development behaviour in a dev entry.",
        },
      ],
      "no-restricted-imports": [
        "error",
        {
          name: "react-native",
          importNames: ["Alert"],
          message: "Use ConfirmSheet.",
        },
        {
          name: "@expo/vector-icons",
          message: "Use Icon. The package's index bundles every icon font.",
        },
      ],
    },
  },
);
