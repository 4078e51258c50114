import type { Access } from "@/db/visibility";
import type { Unsubscribe } from "@/lib/emitter";
import { createWatched, type Watched } from "@/lib/watched";
import type { AppPhase, Device } from "@/services/seams";

/** How long a picker of ours may hold the app in the background before that counts as leaving. */
const ERRAND_GRACE_MS = 60_000;
/** Android's passcode screen gives its answer a moment before the app is back in front. */
const HAND_BACK_MS = 3_000;

type UnlockResult = "passed" | "refused" | "unavailable";

/** One unlock opens every locked feed, until the app goes to the background. */
export interface Lock {
  access: Watched<Access>;
  unlock(reason: string): Promise<UnlockResult>;
  relock(): void;
  /** Runs a system picker or prompt. Android reports those as the background, which would relock. */
  duringErrand<Result>(errand: () => Promise<Result>): Promise<Result>;
  stop: Unsubscribe;
}

function whenBackInFront(phase: Watched<AppPhase>): Promise<void> {
  return new Promise((resolve) => {
    if (phase.get() !== "background") return resolve();
    const unsubscribe = phase.subscribe(() => resolve(unsubscribe()));
  });
}

type LockParts = Pick<Device, "biometrics" | "handoff" | "phase" | "screenShield" | "now">;

export function createLock({ biometrics, handoff, phase, screenShield, now }: LockParts): Lock {
  const access = createWatched<Access>("locked");
  let errands = 0;
  let lastPhase = phase.get();
  let leftAt: number | null = null;
  let openPrompt: Promise<UnlockResult> | null = null;

  /** False too when the clock has been set back. */
  const isWithin = (ms: number, since: number) => now() >= since && now() - since <= ms;

  function relock() {
    // It may be showing a locked item's original.
    if (access.get() === "unlocked") void handoff.closeBrowser();
    access.set("locked");
    // In the background the shield stays up: the system may yet picture the last frame drawn.
    if (phase.get() === "active") void screenShield.setRaised(false);
  }

  function followPhase(current: AppPhase) {
    if (current === "background") {
      leftAt = now();
      // Only iOS passes through "inactive", and there the background always means leaving.
      if (errands === 0 || lastPhase === "inactive") relock();
    } else if (current === "active" && leftAt !== null) {
      const staysOpen = access.get() === "unlocked" && isWithin(ERRAND_GRACE_MS, leftAt);
      leftAt = null;
      if (!openPrompt && !staysOpen) relock();
    }
    lastPhase = current;
  }

  async function duringErrand<Result>(errand: () => Promise<Result>): Promise<Result> {
    errands += 1;
    try {
      return await errand();
    } finally {
      errands -= 1;
    }
  }

  async function prompt(reason: string): Promise<UnlockResult> {
    const result = await biometrics.prompt(reason);
    if (result !== "passed") return result;

    await screenShield.setRaised(true);
    const passedAt = now();
    await whenBackInFront(phase);
    // Whoever comes back to the app later may not be the one who passed.
    if (!isWithin(HAND_BACK_MS, passedAt)) {
      relock();
      return "refused";
    }
    access.set("unlocked");
    return "passed";
  }

  async function unlock(reason: string): Promise<UnlockResult> {
    if (access.get() === "unlocked") return "passed";
    // Android cancels a prompt when a second one opens, so callers share the first.
    openPrompt ??= prompt(reason).finally(() => (openPrompt = null));
    return openPrompt;
  }

  return { access, unlock, relock, duringErrand, stop: phase.subscribe(followPhase) };
}
