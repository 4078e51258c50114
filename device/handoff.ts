import { openURL } from "expo-linking";
import { shareAsync } from "expo-sharing";
import { dismissBrowser, openBrowserAsync } from "expo-web-browser";
import { Platform, Share } from "react-native";

import type { Handoff } from "@/services/seams";

import { files } from "./files";

export const handoff: Handoff = {
  async openInBrowser(url) {
    await openBrowserAsync(url);
  },
  async closeBrowser() {
    // It rejects when no browser is open. Android's is another app, which we cannot close.
    if (Platform.OS === "ios") await dismissBrowser().catch(() => {});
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
