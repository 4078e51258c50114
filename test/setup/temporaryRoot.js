const { mkdtempSync, rmSync } = require("node:fs");
const { tmpdir } = require("node:os");
const { join } = require("node:path");

/** Gives the run one folder for its temporary files, and removes it at the end. */
module.exports = () => {
  const root = mkdtempSync(join(tmpdir(), "tuckaway-"));
  process.env.TEST_FOLDER = root;
  process.on("exit", () => rmSync(root, { recursive: true, force: true }));
};
