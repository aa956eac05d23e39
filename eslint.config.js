const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");

/** A directory of src/ imports only from those listed before it. */
const DIRECTORY_ORDER = [
  "theme",
  "utils",
  "device",
  "api",
  "airports",
  "store",
  "hooks",
  "realtime",
  "outbox",
  "location",
  "session",
  "navigation",
  "components",
  "notifications",
  "screens",
  "navigators",
  "native",
];

const directoryBoundaries = DIRECTORY_ORDER.flatMap((importer, index) =>
  DIRECTORY_ORDER.slice(index + 1).map((imported) => ({
    target: `./src/${importer}`,
    from: `./src/${imported}`,
    message: `src/${imported} is above src/${importer}. Take the value as a parameter, move the shared code down to src/${importer}, or move this code up to src/${imported}.`,
  })),
);

const SCREEN_ROLES = ["auth", "dispatcher", "mechanic", "operator"];

const screenBoundaries = SCREEN_ROLES.map((role) => ({
  target: [...SCREEN_ROLES, "common"]
    .filter((otherRole) => otherRole !== role)
    .map((otherRole) => `./src/screens/${otherRole}`),
  from: `./src/screens/${role}`,
  message: "Move what several roles share to src/components.",
}));

const importBoundaries = [
  ...directoryBoundaries,
  ...screenBoundaries,
  {
    target: ["./src", "./index.ts"],
    from: ["./dev", "./test", "./e2e"],
    message: "Pass the stand-in to <App> from a dev entry.",
  },
  {
    target: "./src/components/ui",
    from: ["./src/api", "./src/store", "./src/navigation"],
    message: "UI components know no domain. Take the value as a prop.",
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
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: ["src/native/**", "src/components/ui/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "ImportSpecifier[imported.name='Platform']",
          message:
            "Branch on the platform in src/native or src/components/ui, whose tests also run on Android.",
        },
      ],
    },
  },
);
