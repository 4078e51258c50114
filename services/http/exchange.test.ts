import type { Transport } from "@/services/seams";
import { createFakeWeb, silence } from "@/test/fakes/Web";

import { createHttp, TEXT_DEADLINE_MS } from "./createHttp";
import { STALL_MS } from "./exchange";

const link = "https://example.com/a";
const timedOut = { isTemporary: true, message: "The site took too long to answer." };
const TEN_MINUTES = 600;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Sends this many bytes every second, for ten minutes. */
function sending(bytesPerSecond: number): Transport {
  let seconds = 0;
  const body = new ReadableStream<Uint8Array>({
    async pull(controller) {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      controller.enqueue(new Uint8Array(bytesPerSecond));
      seconds += 1;
      if (seconds === TEN_MINUTES) controller.close();
    },
  });
  return async () => ({ status: 200, headers: {}, body });
}

async function outcomeAfter(milliseconds: number, request: Promise<unknown>) {
  const outcome = request.catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(milliseconds);
  return outcome;
}

async function downloadedBytes(transport: Transport) {
  let bytes = 0;
  const response = await createHttp(transport, { link }).open(link);
  await response.readChunks((chunk) => void (bytes += chunk.length));
  return bytes;
}

test("a site that never answers times out", async () => {
  const request = createHttp(createFakeWeb({ [link]: silence }).transport, { link }).open(link);

  expect(await outcomeAfter(STALL_MS, request)).toMatchObject(timedOut);
});

test("text that keeps flowing ends at the deadline", async () => {
  const request = createHttp(sending(10_000), { link }).getText(link);

  expect(await outcomeAfter(TEXT_DEADLINE_MS, request)).toMatchObject(timedOut);
});

test("a file that keeps flowing has no deadline", async () => {
  const download = downloadedBytes(sending(10_000));

  expect(await outcomeAfter(TEN_MINUTES * 1000, download)).toBe(TEN_MINUTES * 10_000);
});

test("a file that only drips times out", async () => {
  expect(await outcomeAfter(2 * STALL_MS, downloadedBytes(sending(1)))).toMatchObject(timedOut);
});

test("stopping the save ends its request", async () => {
  const save = new AbortController();
  const request = createHttp(sending(10_000), { link, signal: save.signal }).getText(link);
  setTimeout(() => save.abort(), 1500);

  expect(await outcomeAfter(1500, request)).toMatchObject({ message: "Saving was interrupted." });
});

test("a save that is stopped between the answer and its body reads nothing", async () => {
  const save = new AbortController();
  const response = await createHttp(sending(10_000), { link, signal: save.signal }).open(link);
  save.abort();

  await expect(response.readText()).rejects.toThrow("Saving was interrupted.");
});

test("a finished request leaves no timer running", async () => {
  await createHttp(createFakeWeb().transport, { link }).getText(link);

  expect(jest.getTimerCount()).toBe(0);
});
