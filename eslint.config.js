const expo = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");

const { boundaries } = require("./scripts/lint/boundaries");
const { hermes } = require("./scripts/lint/hermes");

const tests = ["test/**", "**/*.test.*"];

module.exports = defineConfig([
  { ignores: ["dist/", ".expo/", "ios/", "android/", "drizzle/", "test-results/"] },
  expo,
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
      "@typescript-eslint/no-explicit-any": "error",
      // TypeScript checks these already, and they are slow.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: tests,
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["*.config.{js,ts}"],
    languageOptions: { globals: { __dirname: "readonly" } },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  [...boundaries, hermes].map((config) => ({ ...config, ignores: tests })),
]);
