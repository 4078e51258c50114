import { yieldToScreen } from "@/lib/yieldToScreen";

const SLICE_MS = 24;

/**
 * Hands `work` the values a slice at a time, and lets the screen run in between. A slice ends when
 * its time is up, so it suits one transaction whether the values are short posts or long articles.
 */
export async function inSlices<Value>(
  values: readonly Value[],
  work: (slice: Iterable<Value>) => void,
): Promise<void> {
  let done = 0;

  function* nextSlice() {
    const end = performance.now() + SLICE_MS;
    for (const value of values.slice(done)) {
      done += 1;
      yield value;
      if (performance.now() >= end) return;
    }
  }

  while (done < values.length) {
    if (done > 0) await yieldToScreen();
    work(nextSlice());
  }
}
