const folders = [
  ...["app", "components", "context", "hooks", "store", "services", "db", "lib"],
  ...["device", "modules", "dev", "test", "scripts"],
];

/** What each shipped folder may import: `uses` freely, and `types` for their types alone. */
const layers = {
  app: { uses: ["components", "context", "hooks", "store", "lib"], types: ["services", "db"] },
  components: { uses: ["context", "hooks", "lib"], types: ["services", "db", "store"] },
  hooks: { uses: ["context", "store", "services", "db", "lib"] },
  context: { uses: ["store", "services", "lib"], types: ["db"] },
  store: { uses: ["lib"] },
  services: { uses: ["db", "lib"], headless: true },
  db: { uses: ["lib"], headless: true },
  lib: { uses: [], headless: true },
  device: { uses: ["services", "db", "lib", "modules"], types: ["context"] },
};

const noParentFolders = { regex: "^\\.\\./", message: "Use @/ to import from another folder." };
const noReact = {
  regex: "^@?(react|expo)",
  message: "Logic stays free of React and native code. Declare a seam in services/seams.",
};

function restrict(files, patterns) {
  return { files, rules: { "@typescript-eslint/no-restricted-imports": ["error", { patterns }] } };
}

function boundary([folder, { uses, types = [], headless = false }]) {
  const barred = folders
    .filter((other) => other !== folder && !uses.includes(other))
    .map((other) => ({
      regex: `^@/${other}(/|$)`,
      allowTypeImports: types.includes(other),
      message: `${folder}/ may not depend on ${other}/. See docs/architecture.md.`,
    }));
  return restrict(
    [`${folder}/**/*.{ts,tsx}`],
    [...barred, noParentFolders, ...(headless ? [noReact] : [])],
  );
}

exports.shipped = ["index.tsx", ...Object.keys(layers).map((folder) => `${folder}/**/*.{ts,tsx}`)];

exports.boundaries = [
  ...Object.entries(layers).map(boundary),
  restrict(["index.tsx"], [{ regex: "/(dev|test)/", message: "Stand-ins never ship." }]),
];
