import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Touchable } from "@/components/ui/Touchable";
import { useIsLow } from "@/hooks/ui/useIsLow";

import { CannotPlay } from "./CannotPlay";
import { DARK_HEADER_HEIGHT } from "./DarkScreen";
import { OfficialPlayer } from "./OfficialPlayer";
import { PageFooter } from "./PageFooter";
import type { PageProps } from "./pageState";
import { PlayMark } from "./PlayMark";
import { Poster } from "./Poster";

function WithoutFile({ clip, turn, isAsked }: PageProps) {
  if (clip.plays !== "online")
    return <CannotPlay reason="notKept" originalUrl={clip.originalUrl} />;
  if (turn.isHeld && isAsked) return <OfficialPlayer clip={clip} />;
  return (
    <Touchable label="Play" className="flex-1" onPress={turn.take}>
      <Poster path={clip.posterPath} />
      <PlayMark />
    </Touchable>
  );
}

/** Nothing may cover an official player, and the room around it is where a swipe can start. */
export function FramedPage(props: PageProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isLow = useIsLow();
  return (
    <View className="flex-1 gap-3" style={{ paddingTop: top + DARK_HEADER_HEIGHT }}>
      <View className="flex-1 justify-center" style={{ paddingLeft: left, paddingRight: right }}>
        <View className="min-h-[200px] shrink" style={{ height: width * (9 / 16) }}>
          <WithoutFile {...props} />
        </View>
      </View>
      <PageFooter spaceBelow={props.spaceBelow + 12}>{!isLow && props.caption}</PageFooter>
    </View>
  );
}
