import { updateFetchState } from "@/db/items";
import { removeJob } from "@/db/jobs";
import { createQueue, fail, HOUR, pass } from "@/test/helpers/queue";

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.clearAllTimers());

/** Each fetch stores a partial copy, having missed files. */
function missingFiles() {
  const meanwhile = jest.fn();
  const queue = createQueue(async ({ itemId }) => {
    meanwhile();
    updateFetchState(queue.library.db, itemId, { status: "partial" });
    removeJob(queue.library.db, itemId);
    return "missedFiles";
  });
  return { ...queue, meanwhile, id: queue.add() };
}

test("files that were missed get one more try, and then the item rests as partial", async () => {
  const { work, library, id } = missingFiles();

  await pass(HOUR);

  expect(work).toHaveBeenCalledTimes(2);
  expect(library.item(id)).toMatchObject({ status: "partial", activity: null });
});

test("files that were missed by going offline are fetched on coming online", async () => {
  const { work, online, meanwhile } = missingFiles();
  meanwhile.mockImplementation(() => online.set(false));
  await pass(HOUR);
  work.mockClear();

  online.set(true);
  await pass(HOUR);

  expect(work).toHaveBeenCalledTimes(1);
});

test("downloads that a suspension cut short spend no try", async () => {
  const { work, phase, meanwhile } = missingFiles();
  function suspend() {
    phase.set("background");
    phase.set("active");
  }
  meanwhile.mockImplementationOnce(suspend).mockImplementationOnce(suspend);

  await pass(HOUR);

  expect(work).toHaveBeenCalledTimes(3);
});

test("a follow-up ends quietly when the site stays unreachable", async () => {
  const { work, library, notify, id } = missingFiles();
  await pass();
  work.mockImplementation(fail());

  await pass(HOUR);

  expect(library.item(id)).toMatchObject({ status: "partial", activity: null });
  expect(notify).not.toHaveBeenCalled();
});
