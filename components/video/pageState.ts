import type { ReactNode } from "react";

import type { Turn } from "@/hooks/playback/useTurn";

import type { Clip } from "./clip";

/** What the pager tells each of its pages. */
export interface PageState {
  /** Held only by the page that shows. */
  turn: Turn;
  /** Whether a file may have a player. True for the page that shows and the one after it. */
  isLoaded: boolean;
  /** The user tapped this video or paged to it, so an official player may load. */
  isAsked: boolean;
  showsControls: boolean;
  setShowsControls: (showsControls: boolean) => void;
  /** The room to leave for the tab pill or the home bar. */
  spaceBelow: number;
}

export interface PageProps<Shown = Clip> extends PageState {
  clip: Shown;
  caption: ReactNode;
}
