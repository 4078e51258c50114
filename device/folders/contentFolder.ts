import type { LocalFile, OutsideFolder } from "@/services/seams";

/** One of Android's document providers. `path` is in the app's file folder; the rest are URIs. */
export interface Provider {
  list(folder: string): Promise<LocalFile[]>;
  hasFile(uri: string): boolean;
  upload(path: string, folder: string, name: string): Promise<void>;
  download(uri: string, path: string): Promise<void>;
  remove(uri: string): void;
  /** Makes a duplicate if the name is taken. */
  createFolder(parent: string, name: string): string;
}

/** A child's URI cannot be built from its name and listing is slow, so the last listing is kept. */
export function openContentFolder(folder: string, provider: Provider): OutsideFolder {
  let uris = new Map<string, string>();
  const children = new Map<string, OutsideFolder>();

  async function list(): Promise<string[]> {
    uris = new Map((await provider.list(folder)).map(({ name, uri }) => [name, uri]));
    return [...uris.keys()];
  }

  async function findFile(name: string): Promise<string | undefined> {
    const known = uris.get(name);
    if (!known || !provider.hasFile(known)) await list();
    return uris.get(name);
  }

  return {
    list,
    upload: (path, name) => provider.upload(path, folder, name),
    async download(name, path) {
      const uri = await findFile(name);
      if (uri) await provider.download(uri, path);
      return uri !== undefined;
    },
    async remove(name) {
      const uri = await findFile(name);
      if (uri) provider.remove(uri);
    },
    async child(name) {
      if (!children.has(name)) await list();
      const child =
        children.get(name) ??
        openContentFolder(uris.get(name) ?? provider.createFolder(folder, name), provider);
      children.set(name, child);
      return child;
    },
  };
}
