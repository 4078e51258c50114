import { useState } from "react";

import type { WebFrameProps } from "@/context/WebFrameContext";
import { useServices } from "@/hooks/app/useServices";
import { useWatched } from "@/hooks/app/useWatched";
import { playerPage, REFUSED } from "@/services/playback/officialPlayer";

import { usePlayback } from "./usePlayback";

type PlayerTrouble = "offline" | "refused" | "failed";

interface OfficialPlayer {
  trouble: PlayerTrouble | null;
  frame: Pick<WebFrameProps, "source" | "onMessage" | "onError">;
}

export function useOfficialPlayer(playerUrl: string): OfficialPlayer {
  const playback = usePlayback();
  const isOnline = useWatched(useServices().device.online);
  const [source] = useState(() => playerPage(playerUrl, playback.placeIn(playerUrl)));
  const [trouble, setTrouble] = useState<PlayerTrouble | null>(null);

  function onMessage(message: string) {
    const seconds = Number(message);
    if (message === REFUSED) setTrouble("refused");
    else if (Number.isFinite(seconds)) playback.notePlace(playerUrl, seconds);
  }

  return {
    trouble: isOnline ? trouble : "offline",
    frame: { source, onMessage, onError: () => setTrouble("failed") },
  };
}
