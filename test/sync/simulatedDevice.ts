import { createHash } from "node:crypto";

import type { Statement } from "better-sqlite3";

import { syncState } from "@/db/schema";
import { writeSettings } from "@/db/settings";
import { createFolderStore } from "@/services/sync/folder/openFolderStore";
import { type Depth, syncOnce } from "@/services/sync/syncOnce";
import { type NodeDatabase, openNodeDatabase } from "@/test/fakes/Database";
import { createTestLibrary } from "@/test/helpers/library";

import type { LaggingCloud } from "./laggingCloud";
import { createMemoryFiles } from "./memoryFiles";
import type { Promises } from "./promises";

/** What befalls a sync at its nth call on a file: a failure, or the user changing something. */
interface Mishap {
  atCall: number;
  what: "refusal" | "kill" | (() => void);
}

class StagedFailure extends Error {}

const databases: NodeDatabase[] = [];

/** Preparing statements is most of a history's time, so they are kept from one to the next. */
function openReusable(): NodeDatabase {
  const db = openNodeDatabase();
  const prepare = db.$client.prepare.bind(db.$client);
  const statements = new Map<string, Statement>();
  const prepareOnce = (sql: string) =>
    statements.get(sql) ?? statements.set(sql, prepare(sql)).get(sql);
  Object.assign(db.$client, { prepare: prepareOnce }).exec("begin");
  return db;
}

/** A device with a wrong clock, whose every id follows from its number, so that a history repeats. */
export function createSimulatedDevice(
  number: number,
  now: () => number,
  cloud: LaggingCloud,
  promises: Promises,
) {
  const db = (databases[number] ??= openReusable());
  db.$client.exec("rollback; begin");
  db.update(syncState)
    .set({ deviceId: `device${number}` })
    .run();
  writeSettings(db, { syncMedia: true });

  let [ids, calls] = [0, 0];
  let mishap: Mishap | undefined;

  function beforeCall() {
    calls += 1;
    if (!mishap || calls < mishap.atCall) return;
    const { what } = mishap;
    // A killed app makes no more calls, not even to clean up.
    if (what !== "kill") mishap = undefined;
    if (typeof what === "function") what();
    else throw new StagedFailure(what);
  }

  const contents = new Map<string, Uint8Array>();
  const files = createMemoryFiles(contents, beforeCall);
  const newId = () => createHash("md5").update(`${number} ${ids++}`).digest("hex");
  const library = createTestLibrary({ db, files, now, newId });
  const folder = cloud.folder(number, { contents, beforeCall, ...promises.gossip(number) });

  async function sync(depth: Depth, staged?: Mishap) {
    [calls, mishap] = [0, staged];
    try {
      await syncOnce({ library, store: await createFolderStore(library, folder) }, depth);
    } catch (error) {
      if (!(error instanceof StagedFailure)) throw error;
    }
    mishap = undefined;
    await library.folders.tidy();
  }

  return { ...library, number, contents, sync };
}

export type SimulatedDevice = ReturnType<typeof createSimulatedDevice>;
