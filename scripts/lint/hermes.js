const { shipped } = require("./boundaries");

const message = "Node and Chromium have this, but the phone's JavaScript engine does not.";

const iterator =
  "CallExpression[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]";
const matches = "CallExpression[callee.property.name='matchAll']";
const helper =
  "MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]";

/** Bans JavaScript that passes every test here and then throws on Hermes. */
exports.hermes = {
  files: shipped,
  rules: {
    "no-console": "error",
    "no-restricted-globals": [
      "error",
      ...["Buffer", "crypto", "Iterator", "WebAssembly"].map((name) => ({ name, message })),
    ],
    "no-restricted-imports": ["error", { patterns: [{ regex: "^node:", message }] }],
    "no-restricted-properties": [
      "error",
      { property: "toSorted", message },
      { property: "throwIfAborted", message },
      { property: "prepare", message: "The phone frees each SQL statement after its first use." },
      { object: "Array", property: "fromAsync", message },
      { object: "Map", property: "groupBy", message },
      { object: "Object", property: "groupBy", message },
      { object: "RegExp", property: "escape", message },
      ...["ListFormat", "PluralRules", "RelativeTimeFormat", "Segmenter"].map((property) => ({
        object: "Intl",
        property,
        message,
      })),
      { object: "Date", property: "parse", message: "Hermes reads few formats. Use parseDate." },
    ],
    "no-restricted-syntax": [
      "error",
      { selector: "Literal[regex.flags=/v/]", message },
      { selector: `${helper} > :matches(${iterator}, ${matches})`, message },
    ],
  },
};
