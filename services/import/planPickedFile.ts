import type { Access } from "@/db/visibility";
import { limits, MB } from "@/lib/limits";
import { Refusal } from "@/lib/Refusal";
import type { Task } from "@/lib/task";
import { createFetcher } from "@/services/capture/fetcher";
import type { Library } from "@/services/library/library";
import type { PickedFile, Transport } from "@/services/seams";
import { inScratchFolder } from "@/services/storage/scratch";

import { type ImportPlan, planImport } from "./planImport";
import { readList } from "./readList";

function refuseIfTooLarge(bytes: number | null): void {
  if ((bytes ?? 0) <= limits.importFileBytes) return;
  throw new Refusal(
    `This file is larger than ${limits.importFileBytes / MB} MB, the most that can be imported at once.`,
  );
}

function readPicked(library: Library, picked: PickedFile): Promise<Uint8Array> {
  const { files } = library;
  refuseIfTooLarge(picked.bytes);
  return inScratchFolder(library, async (folder) => {
    const path = `${folder}/list`;
    await files.copyIn(picked.uri, path);
    // Some providers do not tell the picker a file's size.
    refuseIfTooLarge(await files.size(path));
    return files.read(path);
  });
}

export async function planPickedFile(
  { library, transport, access }: { library: Library; transport: Transport; access: Access },
  picked: PickedFile,
  task: Task,
): Promise<ImportPlan> {
  const list = await readList(await readPicked(library, picked), task);
  return planImport({ db: library.db, access, guess: createFetcher(transport).guess }, list, task);
}
