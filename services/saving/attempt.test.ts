import { createQueue, fail, HOUR, pass } from "@/test/helpers/queue";

import { retryPending } from "./queue";
import { refetchItems } from "./refetch";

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

test("a try that a change of network cut short is not spent", async () => {
  const queue = createQueue(fail());
  queue.work.mockImplementationOnce(async () => {
    queue.online.set(false);
    queue.online.set(true);
    return fail()();
  });
  queue.add();

  await pass(HOUR);

  expect(queue.work).toHaveBeenCalledTimes(5);
});

test("a Retry-After of years holds a link back for only an hour", async () => {
  const queue = createQueue(fail({ status: 429, retryAfterMs: 1e12 }));
  queue.add();

  await pass(1.5 * HOUR);

  expect(queue.work).toHaveBeenCalledTimes(2);
});

test("a re-fetch of a saved item ends, and says so, when the site stays unreachable", async () => {
  const { library, notify } = createQueue(fail());
  const itemId = library.addItem();

  refetchItems(library, [itemId]);
  await pass(HOUR);

  expect(library.item(itemId)).toMatchObject({ status: "saved", activity: null });
  expect(notify.mock.calls).toEqual([[{ type: "copyKept", itemId, reason: "No answer." }]]);
});

test("a link with no room even for its text waits, and does not fail", async () => {
  const queue = createQueue(() => Promise.reject(new Error("database or disk is full")));
  queue.freeBytes.mockResolvedValue(0);
  const id = queue.add();

  await pass(HOUR);

  expect(queue.library.item(id)).toMatchObject({
    status: "pending",
    lastFailure: "This device's storage is full.",
  });
});
