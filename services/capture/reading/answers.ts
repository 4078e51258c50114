import { Unavailable } from "@/services/capture/platforms/platform";

/** Whether an answer is about some other item. One that lacks its id is not refused for that. */
export function isAnother(foundId: string | undefined, wantedId: string): boolean {
  return foundId !== undefined && foundId !== wantedId;
}

/** Many platforms refuse with HTTP 200 and a code of their own. Unknown codes are let through. */
export function throwIfRefused(code: number | undefined, refusals: Record<number, string>): void {
  const reason = code === undefined ? undefined : refusals[code];
  if (reason) throw new Unavailable(reason);
}
