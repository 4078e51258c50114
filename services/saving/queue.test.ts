import { sql } from "drizzle-orm";

import { removeJob } from "@/db/jobs";
import { deleteItem } from "@/services/library/items";
import { createQueue, fail, hang, HOUR, MINUTE, pass } from "@/test/helpers/queue";

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.clearAllTimers());

test("four fetches run at once", async () => {
  const queue = createQueue(hang);
  for (const site of "abcdef") queue.add(`${site}.example`);

  await pass(HOUR);

  expect(queue.work).toHaveBeenCalledTimes(4);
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

test("a queue that cannot write down a failure tries only once a minute", async () => {
  const queue = createQueue(fail());
  queue.library.db.run(sql`
    create trigger full_disk before update of failures on fetch_jobs
    begin select raise(abort, 'database or disk is full'); end
  `);
  queue.add();

  await pass(2.5 * MINUTE);

  expect(queue.work).toHaveBeenCalledTimes(3);
});
