import { updateJob } from "@/db/jobs";
import { createQueue, fail, hang, HOUR, MINUTE, pass } from "@/test/helpers/queue";

import { refetchItems } from "./refetch";

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.clearAllTimers());

function addImport(queue, host: string) {
  for (let post = 0; post < 20; post++) {
    updateJob(queue.library.db, queue.add(host, `p/post${post}`), { importId: "import" });
  }
}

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

  await pass(1000);

  expect(queue.started()).toEqual([saved, imported]);
});

test("a new save goes ahead of Retry all", async () => {
  const { library, add, started } = createQueue(hang);
  refetchItems(library, [
    library.addItem({ status: "failed" }),
    library.addItem({ status: "failed" }),
  ]);
  jest.setSystemTime(1);
  const saved = add();

  await pass();

  expect(started()[0]).toBe(saved);
});

test("an import asks Instagram for less than one post a minute", async () => {
  const queue = createQueue(hang);
  addImport(queue, "www.instagram.com");

  await pass(2 * MINUTE);

  expect(queue.work).toHaveBeenCalledTimes(2);
});

test("a new save does not wait out an import's gap", async () => {
  const queue = createQueue(hang);
  addImport(queue, "www.instagram.com");
  await pass(1000);

  const saved = queue.add("www.instagram.com", "p/new");
  await pass();

  expect(queue.started()).toContain(saved);
});

test("an import leaves a host alone for a minute after a 429", async () => {
  const queue = createQueue(fail({ status: 429 }));
  addImport(queue, "example.com");

  await pass(MINUTE - 1000);

  expect(queue.work).toHaveBeenCalledTimes(1);
});

test("an import that finds the device offline does not try each of its links", async () => {
  const queue = createQueue(fail());
  queue.online.set(false);
  addImport(queue, "example.com");

  await pass(HOUR);

  expect(queue.work).toHaveBeenCalledTimes(1);
});

test("setting the clock back a day does not stop the queue", async () => {
  const queue = createQueue(hang);
  addImport(queue, "example.com");
  await pass();

  jest.setSystemTime(-24 * HOUR);
  await pass(MINUTE);

  expect(queue.work).toHaveBeenCalledTimes(4);
});
