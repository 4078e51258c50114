import { Refusal } from "@/lib/Refusal";
import type { Files, OutsideFolder, PickedFile } from "@/services/seams";

/** One file of an export, wherever it lies. */
export interface Source {
  name: string;
  /** Copies it to a path in the app's file folder. */
  copyTo: (path: string) => Promise<void>;
}

export function pickedSources(files: Files, picked: PickedFile[]): Source[] {
  return picked.map(({ name, uri }) => ({ name, copyTo: (path) => files.copyIn(uri, path) }));
}

/** Passes over whatever else the folder holds. */
export async function sourcesIn(folder: OutsideFolder): Promise<Source[]> {
  const names = (await folder.list()).filter((name) => /^tuckaway/i.test(name));
  return names.sort().map((name) => ({
    name,
    async copyTo(path) {
      if (await folder.download(name, path)) return;
      throw new Refusal(`“${name}” hasn't reached this device yet. Download it, then try again.`);
    },
  }));
}
