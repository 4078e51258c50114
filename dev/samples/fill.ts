import type { Library } from "@/services/library/library";

export async function fillSampleLibrary(library: Library): Promise<void> {
  await library.folders.tidy();
}
