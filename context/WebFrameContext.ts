import { type ComponentType, createContext, type Ref } from "react";

export type WebFrameSource =
  /** A page in the app's file folder. It can load only other files from there. */
  | { path: string }
  /** A page that hosts an official player, served as if from `baseUrl`. */
  | { html: string; baseUrl: string };

export interface WebFrameHandle {
  /** Arrives in the page as a `message` event on `window`. */
  send(message: string): void;
}

export interface WebFrameProps {
  source: WebFrameSource;
  /** Read once, when the frame mounts. */
  runsScripts: boolean;
  label: string;
  /** The frame never leaves its page. A tapped http or https link is reported here. */
  onOpenLink: (url: string) => void;
  /** Hears the page's `window.ReactNativeWebView.postMessage`, from `onLoad` onwards. */
  onMessage?: (message: string) => void;
  onLoad?: () => void;
  onError?: () => void;
  ref?: Ref<WebFrameHandle>;
}

/**
 * The web view. It fills its parent, whose colour shows through a page with no background. Like the
 * other device parts, the entry point supplies it.
 */
export const WebFrameContext = createContext<ComponentType<WebFrameProps> | null>(null);
