import type { LocalFile, LocalSources } from "@/services/seams";

export interface LocalEntry extends LocalFile {
  type: "image" | "video";
}

/** A leading dot marks what a system has hidden or binned, such as "._IMG_1.jpg" on a drive. */
const SHOWN = /^[^.].*\.(jpe?g|png|heic|mp4|mov)$/i;
const VIDEO = /\.(mp4|mov)$/i;

/** Puts "IMG_9" before "IMG_10". On a phone, `Intl.Collator` crosses to native code for each pair. */
const sortableName = (name: string) =>
  name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(20, "0"));

function inOrder(files: LocalFile[]): LocalFile[] {
  return files
    .map((file) => ({ file, time: file.modifiedAt ?? 0, name: sortableName(file.name) }))
    .sort((a, b) => a.time - b.time || Number(a.name > b.name) - Number(a.name < b.name))
    .map(({ file }) => file);
}

/**
 * The photos and videos of a folder or album in ascending order, or null when it is unavailable.
 * The order rests on the listing alone: an album's has dates, and a folder's has only names. So no
 * card waits for another file's details, and none moves when they arrive.
 */
export async function scanSource(
  sources: Pick<LocalSources, "listFiles">,
  bookmark: string,
): Promise<LocalEntry[] | null> {
  // A drive that is pulled out during the listing rejects it.
  const files = await sources.listFiles(bookmark).catch(() => null);
  if (!files) return null;
  return inOrder(files.filter(({ name }) => SHOWN.test(name))).map(({ uri, name, modifiedAt }) => ({
    uri,
    name,
    modifiedAt,
    type: VIDEO.test(name) ? "video" : "image",
  }));
}
