/** Packages that ship only ES modules or untranspiled source, so Babel must read them. */
const untranspiled = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@?expo",
  "@exodus/bytes",
  "@reduxjs",
  "@shopify/flash-list",
  "boolbase",
  "css-(select|what)",
  "cssomnom",
  "dom(-serializer|elementtype|handler|utils)",
  "encoding-sniffer",
  "entities",
  "htmlparser2",
  "immer",
  "linkedom",
  "nativewind",
  "nth-check",
  "p-limit",
  "react-redux",
  "srcset",
  "standard-navigation",
  "yocto-queue",
];

const shared = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  transformIgnorePatterns: [`/node_modules/(?!(${untranspiled.join("|")}))`],
};

/** Logic (`.test.ts`) needs no React Native, and runs once. */
const logic = {
  ...shared,
  displayName: "logic",
  testMatch: ["<rootDir>/**/*.test.ts"],
};

/** Screens and components (`.test.tsx`) run as each phone. */
const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: "react-native-worklets/jest/resolver.js",
  setupFilesAfterEnv: ["<rootDir>/test/setup/phone.ts"],
  testMatch: ["<rootDir>/**/*.test.tsx", `<rootDir>/**/*.test.${platform}.tsx`],
});

module.exports = {
  projects: [logic, phone("ios"), phone("android")],
  globalSetup: "<rootDir>/test/setup/temporaryRoot.js",
  testTimeout: 180_000,
};
