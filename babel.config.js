module.exports = function (api) {
  api.cache(true);
  return {
    presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
    // Drizzle's migrations are bundled as strings.
    plugins: [["inline-import", { extensions: [".sql"] }]],
    // Jest has no native import().
    env: { test: { plugins: ["dynamic-import-node"] } },
  };
};
