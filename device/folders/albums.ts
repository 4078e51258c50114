import {
  Album,
  getPermissionsAsync,
  type GranularPermission,
  Query,
  requestPermissionsAsync,
} from "expo-media-library";

import type { LocalFile, PickedPlace } from "@/services/seams";

/** No folder's bookmark starts with this: Android's is a `content:` URI, and iOS's is base64. */
const PREFIX = "album:";
const writeOnly = false;
const mediaKinds: GranularPermission[] = ["photo", "video"];

export const isAlbum = (bookmark: string): boolean => bookmark.startsWith(PREFIX);

export async function listAlbums(): Promise<PickedPlace[] | null> {
  const { granted } = await requestPermissionsAsync(writeOnly, mediaKinds);
  if (!granted) return null;
  const albums = await Album.getAll();
  return Promise.all(
    albums.map(async (album) => ({ bookmark: PREFIX + album.id, name: await album.getTitle() })),
  );
}

export async function listAlbumFiles(bookmark: string): Promise<LocalFile[] | null> {
  const { granted } = await getPermissionsAsync(writeOnly, mediaKinds);
  if (!granted) return null;

  const album = new Album(bookmark.slice(PREFIX.length));
  // On Android a deleted album would only look empty, but it has no title.
  const title = await album.getTitle().catch(() => null);
  if (title === null) return null;

  const assets = await new Query().album(album).exeForMetadata();
  return assets.map(({ id, filename, creationTime, modificationTime }) => ({
    uri: id,
    name: filename ?? "",
    // Photo apps order an album by when each was taken.
    modifiedAt: creationTime ?? modificationTime ?? undefined,
  }));
}
