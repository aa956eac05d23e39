import js from "@eslint/js";
import { importX } from "eslint-plugin-import-x";
import { defineConfig } from "eslint/config";
import tseslint from "typescript-eslint";

const importBoundaries = [
  {
    target: "./src",
    from: ["./dev", "./test", "./bench"],
    message: "Pass the stand-in to startServer from the dev entry.",
  },
  {
    target: ["./src/realtime/emitter.ts", "./src/queue", "./src/mail"],
    from: "./src/modules",
    message: "Take the value as a parameter.",
  },
  {
    target: "./src/modules/*/**",
    from: "./src/modules/*/{routes,tasks,socket-events}.ts",
    message: "Import the module's queries or pure functions.",
  },
];

export default defineConfig(
  { ignores: ["dist"] },
  js.configs.recommended,
  tseslint.configs.strict,
  importX.flatConfigs.typescript,
  {
    rules: {
      eqeqeq: "error",
      "import-x/no-cycle": ["error", { ignoreExternal: true }],
      "import-x/no-duplicates": "error",
      "import-x/no-restricted-paths": [
        "error",
        { basePath: import.meta.dirname, zones: importBoundaries },
      ],
      "@typescript-eslint/consistent-type-assertions": [
        "error",
        { assertionStyle: "never" },
      ],
    },
  },
  {
    files: ["{src,dev,scripts,bench}/**/*.ts"],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/switch-exhaustiveness-check": [
        "error",
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
);
