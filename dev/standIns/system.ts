import { element, showDialog } from "@/dev/dialog";
import type {
  Biometrics,
  Clipboard,
  Handoff,
  PreferenceStorage,
  ScreenShield,
} from "@/services/seams";

import { readBlob } from "./disk";
import { files } from "./files";

export const biometrics: Biometrics = {
  enrolled: async () => "biometrics",
  async prompt(reason) {
    const choice = await showDialog(reason, [], ["Unlock", "Cancel"]);
    return choice === "Unlock" ? "passed" : "refused";
  },
};

/** A browser has no app switcher to hide from. */
export const screenShield: ScreenShield = { setRaised: async () => {} };

export const clipboard: Clipboard = {
  mayHoldLink: async () => true,
  read: () => navigator.clipboard.readText().catch(() => ""),
  write: (text) => navigator.clipboard.writeText(text),
};

export const handoff: Handoff = {
  openInBrowser: async (url) => void window.open(url, "_blank", "noreferrer"),
  closeBrowser: async () => {},
  openInApp: async () => false,
  async shareLink(url) {
    const link = element("input", { type: "text", ariaLabel: "Link", value: url, readOnly: true });
    await showDialog("Share", [link], ["Close"]);
  },
  async shareFile(path) {
    // The app may remove the file as soon as this resolves, so the download reads a copy.
    const href = URL.createObjectURL(await readBlob(files.uri(path)));
    element("a", { href, download: path.split("/").at(-1) }).click();
  },
};

export const preferenceStorage: PreferenceStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};
