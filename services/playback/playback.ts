import type { Unsubscribe } from "@/lib/emitter";
import { createWatched, type Settable, type Watched } from "@/lib/watched";
import type { Lock } from "@/services/locks/lock";
import type { AppPhase } from "@/services/seams";

/** What all the app's players share. */
export interface Playback {
  /** The one player that may play. */
  holder: Settable<string | null>;
  isMuted: Settable<boolean>;
  /** Notes how far the playing video has come, so that another player can go on from there. */
  notePlace: (source: string, seconds: number) => void;
  /** Zero for any video but the last one played. */
  placeIn: (source: string) => number;
}

export function createPlayback(): Playback {
  let last = { source: "", seconds: 0 };
  return {
    holder: createWatched<string | null>(null),
    isMuted: createWatched(false),
    notePlace(source, seconds) {
      last = { source, seconds };
    },
    placeIn: (source) => (source === last.source ? last.seconds : 0),
  };
}

/** Stops whatever plays at a relock, and when the app goes to the background. */
export function stopWhenAway(
  { holder }: Playback,
  lock: Lock,
  phase: Watched<AppPhase>,
): Unsubscribe {
  const subscriptions = [
    lock.access.subscribe((access) => access === "locked" && holder.set(null)),
    phase.subscribe((current) => current === "background" && holder.set(null)),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
