const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");
const typescriptEslint = require("typescript-eslint");

function restrictImports(directory, forbiddenPatterns) {
  const group = [
    ...forbiddenPatterns,
    "**/dev/**",
    "**/test/**",
    "**/bench/**",
  ];
  return {
    files: [`${directory}/**`],
    rules: { "no-restricted-imports": ["error", { patterns: [{ group }] }] },
  };
}

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "ios/", "android/", "test-results/"]),
  expoConfig,
  {
    // TypeScript checks these, and the plugin parses every dependency to repeat it.
    rules: {
      "import/default": "off",
      "import/export": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      // React Native renders text, not HTML, so apostrophes need no entities.
      "react/no-unescaped-entities": "off",
    },
  },
  {
    files: ["{client,server,shared,dev,bench,modules}/**/*.{ts,tsx}"],
    languageOptions: { parserOptions: { project: "./tsconfig.json" } },
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/switch-exhaustiveness-check": [
        "error",
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  restrictImports("client", ["@server/*", "**/server/**", "node:*"]),
  restrictImports("server", ["@/*", "**/client/**"]),
  restrictImports("shared", [
    "@/*",
    "@server/*",
    "**/client/**",
    "**/server/**",
    "node:*",
  ]),
  {
    // These type-check and run in Chromium or Node, but Hermes and React Native lack them.
    files: ["{client,shared}/**"],
    rules: {
      "no-restricted-globals": [
        "error",
        "Buffer",
        "crypto",
        "document",
        "localStorage",
        "location",
      ],
      "no-restricted-properties": [
        "error",
        { property: "toSorted" },
        { property: "throwIfAborted" },
        { object: "Array", property: "fromAsync" },
        { object: "Map", property: "groupBy" },
        { object: "Object", property: "groupBy" },
        {
          object: "Intl",
          allowProperties: [
            "Collator",
            "DateTimeFormat",
            "Locale",
            "NumberFormat",
            "PluralRules",
          ],
        },
      ],
    },
  },
  {
    // It must load only one platform's adapters, synchronously.
    files: ["dev/index.ts"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    // Playwright reads a fixture's dependencies from its destructured first parameter.
    files: ["test/e2e/**"],
    rules: {
      "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
    },
  },
  prettierConfig,
]);
