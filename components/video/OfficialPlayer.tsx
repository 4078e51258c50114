import type { ReactNode } from "react";

import { WebFrame } from "@/components/ui/WebFrame";
import { useOpenLink } from "@/hooks/app/useOpenLink";
import { useOfficialPlayer } from "@/hooks/playback/useOfficialPlayer";

import { CannotPlay } from "./CannotPlay";
import type { OnlineClip } from "./clip";

/** A platform's own player. Mounting it contacts that platform, so do that only when asked. */
export function OfficialPlayer({ clip }: { clip: OnlineClip }): ReactNode {
  const { trouble, frame } = useOfficialPlayer(clip.playerUrl);
  const openLink = useOpenLink();
  if (trouble) return <CannotPlay reason={trouble} originalUrl={clip.originalUrl} />;
  return (
    <WebFrame runsScripts label={`${clip.platform} player`} onOpenLink={openLink} {...frame} />
  );
}
