/** Hosts that the queue leaves alone for a while, so that it never hammers one site. */
export interface HostRests {
  rest(host: string, ms: number): void;
  /** Each resting host, and when its rest ends. */
  current(): Map<string, number>;
}

export function createHostRests(now: () => number): HostRests {
  const ends = new Map<string, number>();
  return {
    rest(host, ms) {
      ends.set(host, Math.max(now() + ms, ends.get(host) ?? 0));
    },
    current() {
      for (const [host, end] of ends) if (end <= now()) ends.delete(host);
      return ends;
    },
  };
}
