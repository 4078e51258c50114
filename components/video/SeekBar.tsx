import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { BAR_TEXT_SCALE } from "@/components/ui/Header";
import { Text } from "@/components/ui/Text";
import type { FilePlayer } from "@/hooks/playback/useFilePlayer";
import { formatDuration } from "@/lib/format";

const STEP_SEC = 10;

function Time({ seconds }: { seconds: number }) {
  return (
    <Text
      aria-hidden
      variant="count"
      tone="body"
      maxFontSizeMultiplier={BAR_TEXT_SCALE}
      style={{ fontVariant: ["tabular-nums"] }}
    >
      {formatDuration(seconds)}
    </Text>
  );
}

/** Tap or drag to seek. A screen reader moves it ten seconds a step. */
export function SeekBar({ file, isCompact }: { file: FilePlayer; isCompact?: boolean }): ReactNode {
  const { positionSec, durationSec, seekTo } = file;
  const [width, setWidth] = useState(1);
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const shownSec = draggedSec ?? positionSec;
  const percent = durationSec > 0 ? Math.min(100, (100 * shownSec) / durationSec) : 0;

  const secondsAt = (x: number) => Math.min(Math.max(x / width, 0), 1) * durationSec;
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .onUpdate(({ x }) => setDraggedSec(secondsAt(x)))
    .onEnd(({ x }) => seekTo(secondsAt(x)))
    .onFinalize(() => setDraggedSec(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => seekTo(secondsAt(x)));

  return (
    <View className="flex-1 flex-row items-center gap-3">
      <Time seconds={shownSec} />
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View
          accessible
          // iOS lets VoiceOver adjust it only under this older name for a slider.
          accessibilityRole="adjustable"
          aria-label="Position"
          aria-valuemin={0}
          aria-valuemax={Math.floor(durationSec)}
          aria-valuenow={Math.floor(shownSec)}
          aria-valuetext={`${formatDuration(shownSec)} of ${formatDuration(durationSec)}`}
          accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            seekTo(positionSec + (actionName === "increment" ? STEP_SEC : -STEP_SEC))
          }
          className="h-11 flex-1 justify-center"
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          <View className="h-1 rounded-full bg-muted opacity-40" />
          <View className="absolute h-1 rounded-full bg-accent" style={{ width: `${percent}%` }} />
          <View
            className="absolute -ml-1.5 h-3 w-3 rounded-full bg-title"
            style={{ left: `${percent}%` }}
          />
        </View>
      </GestureDetector>
      {!isCompact && <Time seconds={durationSec} />}
    </View>
  );
}
