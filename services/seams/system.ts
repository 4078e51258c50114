import type { Subscribable } from "@/lib/emitter";

/** iOS is `inactive` under a system prompt. Android is `background` even under our own pickers. */
export type AppPhase = "active" | "inactive" | "background";

/** Emits each share's text. Shares that arrive before anyone listens wait for the first listener. */
export type IncomingShares = Subscribable<string>;

export interface Biometrics {
  /** The strongest check that the device has set up. */
  enrolled(): Promise<"biometrics" | "passcode" | "none">;
  /** Falls back to the passcode. `unavailable` means that the device has neither. */
  prompt(reason: string): Promise<"passed" | "refused" | "unavailable">;
}

export interface ScreenShield {
  /** While raised, the system's app switcher shows none of the app's content. */
  setRaised(raised: boolean): Promise<void>;
}

export interface Clipboard {
  /** Whether reading is worth the prompt that iOS shows for it. Never prompts. */
  mayHoldLink(): Promise<boolean>;
  /** Empty when the user refuses. Call it only after a tap. */
  read(): Promise<string>;
  write(text: string): Promise<void>;
}

/** Hands things to other apps. */
export interface Handoff {
  openInBrowser(url: string): Promise<void>;
  /** On iOS the browser lies over the app, so it is still there when the user comes back. */
  closeBrowser(): Promise<void>;
  /** Resolves false when no installed app takes the link. */
  openInApp(url: string): Promise<boolean>;
  shareLink(url: string): Promise<void>;
  /** Takes a path in the app's file folder. */
  shareFile(path: string, mimeType: string): Promise<void>;
}

/** Where redux-persist keeps view state and reader preferences. */
export interface PreferenceStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
