import { useEffect, useRef } from "react";

import type { WebFrameHandle, WebFrameProps } from "@/context/WebFrameContext";
import { rootStyle } from "@/services/reader/look";
import { type PageCommand, parsePageEvent } from "@/services/reader/messages";

import { useReaderLook } from "./useReaderLook";
import type { ReadingPlace } from "./useReadingPlace";

const send = (frame: WebFrameHandle | null, command: PageCommand) =>
  frame?.send(JSON.stringify(command));

/** The props that let the app and the Reader's page talk, so that no change needs a reload. */
export function useReaderFrame(
  place: ReadingPlace,
  onOpenPicture: (path: string) => void,
): Pick<WebFrameProps, "ref" | "onLoad" | "onMessage"> {
  const ref = useRef<WebFrameHandle>(null);
  const style = rootStyle(useReaderLook());

  useEffect(() => void send(ref.current, { style }), [style]);

  return {
    ref,
    onLoad: () => send(ref.current, { style, progress: place.progress }),
    onMessage(message) {
      const { progress, isAtEnd, picture } = parsePageEvent(message);
      if (progress !== undefined) place.moveTo(progress);
      if (isAtEnd) place.reachEnd();
      if (picture) onOpenPicture(picture);
    },
  };
}
