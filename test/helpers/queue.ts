import { createWatched } from "@/lib/watched";
import { HttpError } from "@/services/http/HttpError";
import type { Work } from "@/services/saving/attempt";
import { startQueue } from "@/services/saving/queue";
import type { AppPhase } from "@/services/seams";

import { createSaver } from "./saving";

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;

export const pass = (ms = 100) => jest.advanceTimersByTimeAsync(ms);

export const hang: Work = () => new Promise(() => {});

export const fail =
  (details = {}) =>
  () =>
    Promise.reject(new HttpError("No answer.", { isTemporary: true, ...details }));

/** The real queue, with `behaviour` in place of each fetch. It needs Jest's fake timers. */
export function createQueue(behaviour: Work) {
  const { library, accept } = createSaver();
  const freeBytes = jest.spyOn(library.files, "freeBytes").mockResolvedValue(Infinity);
  const work = jest.fn(behaviour);
  const parts = {
    library,
    work,
    online: createWatched(true),
    phase: createWatched<AppPhase>("active"),
    notify: jest.fn(),
    onFault() {},
  };
  let stop = startQueue(parts);
  return {
    ...parts,
    freeBytes,
    add: (host = "example.com", path = "") => accept(`https://${host}/${path}`).itemId,
    started: () => work.mock.calls.map(([job]) => job.itemId),
    /** Work that hangs never hears of the stop, so to the database this is a crash. */
    async relaunch() {
      await pass();
      stop();
      parts.phase.set("active");
      stop = startQueue(parts);
      await pass();
    },
  };
}
