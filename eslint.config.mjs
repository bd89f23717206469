import { defineConfig, globalIgnores } from "eslint/config";
import expoConfig from "eslint-config-expo/flat.js";
import { configs as typescriptConfigs } from "typescript-eslint";

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", "**/expo-env.d.ts", "android", "ios", "server", "src/api/schema.ts"]),
  expoConfig,
  {
    rules: {
      "import/order": ["error", { alphabetize: { order: "asc", caseInsensitive: true }, "newlines-between": "never" }],
      "no-nested-ternary": "error",
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: ["**/*.test.*"],
    extends: [typescriptConfigs.base],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/switch-exhaustiveness-check": ["error", { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    files: ["index.ts", "app/**", "src/**/*.ts", "src/**/*.tsx"],
    ignores: ["**/*.test.*"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          paths: [{ name: "phosphor-react-native", message: "Import src/icons/NAME: the package index adds 5 MB." }],
          patterns: [
            { group: ["**/dev/**", "**/test/**"], message: "Production code must work without dev/ and test/." },
          ],
        },
      ],
    },
  },
);
