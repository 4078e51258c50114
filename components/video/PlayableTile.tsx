import type { ReactNode } from "react";

import { Touchable } from "@/components/ui/Touchable";
import { useTurn } from "@/hooks/playback/useTurn";

import type { FileClip, OnlineClip } from "./clip";
import { InlinePlayer } from "./InlinePlayer";
import { PlayMark } from "./PlayMark";

interface Props {
  name: string;
  hint?: string;
  clip: FileClip | OnlineClip;
  onExpand: () => void;
  /** The cover. */
  children: ReactNode;
}

/** A video's cover, which a tap turns into its player. */
export function PlayableTile({ name, hint, clip, onExpand, children }: Props): ReactNode {
  const turn = useTurn();
  if (turn.isHeld) return <InlinePlayer clip={clip} turn={turn} onExpand={onExpand} />;
  return (
    <Touchable
      label={`Play ${name}`}
      accessibilityHint={hint}
      className="flex-1"
      onPress={turn.take}
    >
      {children}
      <PlayMark />
    </Touchable>
  );
}
