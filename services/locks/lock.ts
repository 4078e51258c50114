import type { Access } from "@/db/visibility";
import type { Unsubscribe } from "@/lib/emitter";
import { createWatched, type Watched } from "@/lib/watched";
import type { AppPhase, Device } from "@/services/seams";

/** How long a picker of ours may hold the app in the background before that counts as leaving. */
const ERRAND_GRACE_MS = 60_000;

export type UnlockResult = "passed" | "refused" | "unavailable";

/** One unlock opens every locked feed, until the app goes to the background. */
export interface Lock {
  access: Watched<Access>;
  unlock(reason: string): Promise<UnlockResult>;
  relock(): void;
  /** Runs a system picker or prompt. Android reports those as the background, which would relock. */
  duringErrand<Result>(errand: () => Promise<Result>): Promise<Result>;
  stop: Unsubscribe;
}

export function createLock({
  biometrics,
  phase,
  screenShield,
  now,
}: Pick<Device, "biometrics" | "phase" | "screenShield" | "now">): Lock {
  const access = createWatched<Access>("locked");
  let errands = 0;
  let leftAt: number | null = null;
  let openPrompt: Promise<UnlockResult> | null = null;

  function relock() {
    access.set("locked");
    // In the background the shield stays up: the system may yet picture the last frame drawn.
    if (phase.get() === "active") void screenShield.setRaised(false);
  }

  function followPhase(current: AppPhase) {
    if (current === "background") {
      leftAt = now();
      if (errands === 0) relock();
    } else if (current === "active" && leftAt !== null) {
      const wasAwayLong = now() - leftAt > ERRAND_GRACE_MS;
      leftAt = null;
      if (!openPrompt && (wasAwayLong || access.get() === "locked")) relock();
    }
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
    if (result === "passed") {
      await screenShield.setRaised(true);
      access.set("unlocked");
    }
    return result;
  }

  async function unlock(reason: string): Promise<UnlockResult> {
    if (access.get() === "unlocked") return "passed";
    // Android cancels a prompt when a second one opens, so callers share the first.
    openPrompt ??= prompt(reason).finally(() => (openPrompt = null));
    return openPrompt;
  }

  return { access, unlock, relock, duringErrand, stop: phase.subscribe(followPhase) };
}
