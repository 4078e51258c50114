import { getDocumentAsync } from "expo-document-picker";
import { Paths } from "expo-file-system";
import {
  type ImagePickerAsset,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
} from "expo-image-picker";

import type { PickedMedia, Pickers } from "@/services/seams";

import { removeUri } from "./files";
import { systemFolders } from "./folders/systemFolders";
import { joinUri, nameInUri } from "./uris";

function toPickedMedia(asset: ImagePickerAsset): PickedMedia {
  return {
    uri: asset.uri,
    // `fileName` is the original's, whose extension is wrong once the picker has converted it.
    name: nameInUri(asset.uri),
    bytes: asset.fileSize ?? null,
    type: asset.type === "video" ? "video" : "image",
    width: asset.width,
    height: asset.height,
    durationSec: asset.duration ? asset.duration / 1000 : null,
  };
}

export const pickers: Pickers = {
  pickFolder: systemFolders.pick,
  async pickFiles({ multiple }) {
    const { assets } = await getDocumentAsync({ multiple });
    return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, bytes: size ?? null }));
  },
  async pickMedia() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ["images", "videos"],
      allowsMultipleSelection: true,
      orderedSelection: true,
      shouldDownloadFromNetwork: true,
      // Asks iOS for formats that the user's other devices can show too.
      preferredAssetRepresentationMode: Representation.Compatible,
    });
    return (assets ?? []).map(toPickedMedia);
  },
};

/** The pickers leave copies in the cache, which would outlast a deleted or locked post. */
export async function removePickedCopies(): Promise<void> {
  const folders = ["ImagePicker", "DocumentPicker"];
  await Promise.allSettled(folders.map((name) => removeUri(joinUri(Paths.cache.uri, name))));
}
