import { openURL } from "expo-linking";
import { shareAsync } from "expo-sharing";
import { openBrowserAsync } from "expo-web-browser";
import { Platform, Share } from "react-native";

import type { Handoff } from "@/services/seams";

import { files } from "./files";

export const handoff: Handoff = {
  async openInBrowser(url) {
    await openBrowserAsync(url);
  },
  // `canOpenURL` would need every app's scheme declared in the native config.
  openInApp: (url) =>
    openURL(url).then(
      () => true,
      () => false,
    ),
  async shareLink(url) {
    await Share.share(Platform.OS === "ios" ? { url } : { message: url });
  },
  shareFile: (path, mimeType) => shareAsync(files.uri(path), { mimeType }),
};
