/** The clock may be changed at any time, so no wait is trusted for longer than this. */
const LONGEST_SLEEP_MS = 60_000;

interface Alarm {
  /** Replaces any earlier setting, unless the alarm is held. `Infinity` turns it off. */
  set(ms: number): void;
  /** Rings after the longest sleep, and no sooner. */
  hold(): void;
}

export function createAlarm(ring: () => void, stopped: AbortSignal): Alarm {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isHeld = false;

  function set(ms: number) {
    if (isHeld) return;
    clearTimeout(timer);
    if (ms === Infinity || stopped.aborted) return;
    timer = setTimeout(goOff, Math.min(ms, LONGEST_SLEEP_MS));
  }

  function goOff() {
    isHeld = false;
    ring();
  }

  stopped.addEventListener("abort", () => clearTimeout(timer));
  return {
    set,
    hold() {
      set(LONGEST_SLEEP_MS);
      isHeld = true;
    },
  };
}
