import type { LocalFile } from "@/services/seams";

interface Listings {
  listUris(folder: string): string[];
  /** In the same order as the URIs, and far slower. */
  listNames(folder: string): string[];
}

/** Lists folders whose URIs are opaque ids, asking for names only when a new URI appears. */
export function createOpaqueLister({
  listUris,
  listNames,
}: Listings): (folder: string) => LocalFile[] {
  const knownNames = new Map<string, string | undefined>();

  function learnNames(folder: string, uris: string[]): void {
    const names = listNames(folder);
    // A wrong pairing could have sync remove the wrong file.
    const heldStill = names.length === uris.length && listUris(folder).join() === uris.join();
    if (!heldStill) throw new Error("The folder changed while it was being read. Try again.");
    uris.forEach((uri, index) => knownNames.set(uri, names[index]));
  }

  return (folder) => {
    const uris = listUris(folder);
    if (uris.some((uri) => !knownNames.has(uri))) learnNames(folder, uris);
    return uris.map((uri) => ({ uri, name: knownNames.get(uri) ?? "" }));
  };
}
