/** Something that happened in the background, which the user should hear of. */
export type Notice =
  | { type: "storageFull" }
  /** A re-fetch gave nothing better, so the copy was left alone. */
  | { type: "copyKept"; itemId: string; reason: string }
  | { type: "copyUpdated"; itemId: string };
