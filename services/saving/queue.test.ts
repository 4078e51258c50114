import { removeJob, updateJob } from "@/db/jobs";
import { createWatched } from "@/lib/watched";
import { HttpError } from "@/services/http/HttpError";
import { deleteItem } from "@/services/library/items";
import { createSaver } from "@/test/saving";

import { retryPending, startQueue } from "./queue";

const HOUR = 3_600_000;
const pass = (ms = 10) => jest.advanceTimersByTimeAsync(ms);
const hang = () => new Promise(() => {});
const fail =
  (details = {}) =>
  () =>
    Promise.reject(new HttpError("No answer.", { isTemporary: true, ...details }));

function createQueue(behaviour) {
  const { library, accept } = createSaver();
  const work = jest.fn(behaviour);
  const parts = {
    library,
    work,
    online: createWatched(true),
    phase: createWatched("active"),
    onFault() {},
  };
  let stop = startQueue(parts);
  return {
    ...parts,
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

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.clearAllTimers());

test("an unreachable link is tried again after 2, 10 and 60 seconds, and then no more", async () => {
  const seconds = [];
  const queue = createQueue(() => {
    seconds.push(Math.round(Date.now() / 1000));
    return fail()();
  });
  queue.add();

  await pass(HOUR);

  expect(seconds).toEqual([0, 2, 12, 72]);
});

test("after four 429s the item is still waiting, with the reason and no content", async () => {
  const queue = createQueue(fail({ status: 429 }));
  const id = queue.add();

  await pass(HOUR);

  expect(queue.library.item(id)).toMatchObject({
    status: "pending",
    activity: "waiting",
    lastFailure: "No answer.",
    title: null,
  });
});

test("Retry-After holds the next try back", async () => {
  const queue = createQueue(fail({ status: 429, retryAfterMs: 30_000 }));
  queue.add();

  await pass(29_000);

  expect(queue.work).toHaveBeenCalledTimes(1);
});

test("being offline spends no try, so coming online brings all four", async () => {
  const queue = createQueue(fail());
  queue.online.set(false);
  queue.add();
  await pass(HOUR);
  queue.work.mockClear();

  queue.online.set(true);
  await pass(HOUR);

  expect(queue.work).toHaveBeenCalledTimes(4);
});

test("pulling to refresh tries a link whose retries are spent", async () => {
  const queue = createQueue(fail());
  queue.add();
  await pass(HOUR);

  retryPending(queue.library);
  await pass();

  expect(queue.work).toHaveBeenCalledTimes(5);
});

test("a try that a suspension cut short is not spent", async () => {
  const queue = createQueue(fail());
  queue.work.mockImplementationOnce(async () => {
    queue.phase.set("background");
    queue.phase.set("active");
    return fail()();
  });
  queue.add();

  await pass(HOUR);

  expect(queue.work).toHaveBeenCalledTimes(5);
});

test("four fetches run at once", async () => {
  const queue = createQueue(hang);
  for (const site of "abcdef") queue.add(`${site}.example`);

  await pass(HOUR);

  expect(queue.work).toHaveBeenCalledTimes(4);
});

test("fetches from one host do not start together", async () => {
  const queue = createQueue(hang);
  queue.add("example.com", "a");
  queue.add("example.com", "b");

  await pass(100);
  expect(queue.work).toHaveBeenCalledTimes(1);
  await pass(1000);
  expect(queue.work).toHaveBeenCalledTimes(2);
});

test("a new save goes ahead of an import", async () => {
  const queue = createQueue(hang);
  const imported = queue.add("a.example");
  updateJob(queue.library.db, imported, { importId: "import", dueAt: -1 });
  const saved = queue.add("b.example");

  await pass();

  expect(queue.started()).toEqual([saved, imported]);
});

test("a deleted item is not fetched", async () => {
  const queue = createQueue(hang);
  deleteItem(queue.library, queue.add());

  await pass(HOUR);

  expect(queue.work).not.toHaveBeenCalled();
});

test("an unexpected error fails its own item, and the queue moves on", async () => {
  const queue = createQueue(async (job) => removeJob(queue.library.db, job.itemId));
  queue.work.mockRejectedValueOnce(new RangeError("Out of stack"));
  const ids = [queue.add("example.com", "a"), queue.add("example.com", "b")];

  await pass(HOUR);

  expect(queue.library.item(ids[0]).status).toBe("failed");
  expect(queue.started()).toEqual(ids);
});

test("a fetch that a kill cut short runs again at the next launch", async () => {
  const queue = createQueue(hang);
  const id = queue.add();

  await queue.relaunch();

  expect(queue.started()).toEqual([id, id]);
});

test("a page that crashes the app three times is given up, and its neighbour is not", async () => {
  const queue = createQueue(hang);
  const ids = [queue.add("crash.example"), queue.add("fine.example")];

  for (let crash = 0; crash < 3; crash++) await queue.relaunch();

  expect(ids.map((id) => queue.library.item(id).status)).toEqual(["failed", "pending"]);
});

test("being closed in the background never counts as a crash", async () => {
  const queue = createQueue(hang);
  const id = queue.add();

  for (let launch = 0; launch < 5; launch++) {
    await pass();
    queue.phase.set("background");
    await queue.relaunch();
  }

  expect(queue.library.item(id).activity).toBe("fetching");
});
