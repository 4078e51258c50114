import { yieldToScreen } from "./yieldToScreen";

const STRETCH_MS = 24;

/** For a loop of many small steps: await the result at each, and it yields only now and then. */
export function createPacer(): () => Promise<void> {
  let restedAt = performance.now();
  return async () => {
    if (performance.now() - restedAt < STRETCH_MS) return;
    await yieldToScreen();
    restedAt = performance.now();
  };
}
