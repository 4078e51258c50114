import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useEffect, useRef, useState } from "react";
import type { CarouselRef } from "react-native-reanimated-carousel";

import { Pager } from "@/components/item/Pager";
import { IconButton } from "@/components/ui/IconButton";
import type { Turn } from "@/hooks/playback/useTurn";
import { usePageIndex } from "@/hooks/ui/usePageIndex";

import { DarkScreen } from "./DarkScreen";
import type { PageState } from "./pageState";

/** What the screen around a pager decides. */
export interface PagerFrame {
  /** The start of the header. It takes up the room that the paging buttons leave. */
  title: ReactNode;
  turn: Turn;
  spaceBelow: number;
}

interface Props<Video> extends PagerFrame {
  videos: Video[];
  keyOf: (video: Video) => string;
  startKey: string | undefined;
  loadMore?: () => void;
  renderPage: (video: Video, state: PageState) => ReactNode;
}

const LOAD_AHEAD = 5;

/** Videos that fill the screen, swiped up one after another. */
export function VideoPager<Video>({
  title,
  turn,
  spaceBelow,
  videos,
  keyOf,
  startKey,
  loadMore,
  renderPage,
}: Props<Video>): ReactNode {
  const carousel = useRef<CarouselRef>(null);
  const [index, turnTo] = usePageIndex(videos, keyOf, startKey);
  const [askedKey, setAskedKey] = useState(startKey);
  const [showsControls, setShowsControls] = useState(true);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (index + LOAD_AHEAD >= videos.length) loadMore?.();
  }, [index, videos.length, loadMore]);

  function askFor(video: Video) {
    setAskedKey(keyOf(video));
    turn.take();
  }

  function onTurn(page: number) {
    const video = videos[page];
    if (video && page !== index) askFor(video);
    turnTo(page);
  }

  const stateOf = (video: Video, page: number): PageState => ({
    turn: { ...turn, isHeld: turn.isHeld && page === index, take: () => askFor(video) },
    // Two players stay loaded. A third lives only for the moment in which a page turns.
    isLoaded: (isFocused && page === index) || (turn.isHeld && page === index + 1),
    isAsked: keyOf(video) === askedKey,
    showsControls,
    setShowsControls,
    spaceBelow,
  });

  const header = (
    <>
      {title}
      {videos.length > 1 && (
        <>
          <IconButton
            icon="chevron-up"
            tone="onFill"
            label="Previous video"
            disabled={index === 0}
            onPress={() => carousel.current?.prev()}
          />
          <IconButton
            icon="chevron-down"
            tone="onFill"
            label="Next video"
            disabled={index === videos.length - 1}
            onPress={() => carousel.current?.next()}
          />
        </>
      )}
    </>
  );
  return (
    <DarkScreen header={showsControls && header}>
      <Pager
        ref={carousel}
        orientation="vertical"
        data={videos}
        keyExtractor={keyOf}
        index={index}
        onTurn={onTurn}
        renderPage={(video, page) => renderPage(video, stateOf(video, page))}
      />
    </DarkScreen>
  );
}
