import {
  getStringAsync,
  getUrlAsync,
  hasStringAsync,
  hasUrlAsync,
  setStringAsync,
} from "expo-clipboard";
import { Platform } from "react-native";

import type { Clipboard } from "@/services/seams";

/** Only iOS keeps links apart from text. The calls for them throw on Android. */
const keepsLinksApart = Platform.OS === "ios";

export const clipboard: Clipboard = {
  mayHoldLink: () => (keepsLinksApart ? hasUrlAsync() : hasStringAsync()),
  async read() {
    if (keepsLinksApart && !(await hasStringAsync())) return (await getUrlAsync()) ?? "";
    return getStringAsync();
  },
  async write(text) {
    await setStringAsync(text);
  },
};
