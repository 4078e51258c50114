import type { ReactNode } from "react";
import { useWindowDimensions, View, type ViewStyle } from "react-native";

import { type MediaOwner, MediaTile } from "./MediaTile";
import { SlideRow } from "./SlideRow";
import { aspectOf, isViewable, type Slide } from "./slides";

const WIDEST_LIST = 680;
const HIGHEST_SLIDE = 400;

/** `alone` and `inRow` are about how much of the list's width a slide takes. */
const looks = {
  card: { corners: "rounded-3xl", tallest: 1, alone: 0.75, inRow: 0.57 },
  quote: { corners: "rounded-xl", tallest: 1.5, alone: 0.7, inRow: 0.4 },
};

interface Props extends MediaOwner {
  media: Slide[];
  look?: keyof typeof looks;
}

/** One slide keeps its shape and spans the column. Several are squares in a row. */
export function MediaStrip({ media, look = "card", ...owner }: Props): ReactNode {
  const { corners, tallest, alone, inRow } = looks[look];
  const window = useWindowDimensions();
  const listWidth = Math.min(window.width, WIDEST_LIST);
  const highest = Math.min(window.height * 0.6, HIGHEST_SLIDE);
  const slides = media.filter(isViewable);
  const [first] = slides;
  if (!first) return null;

  // Heights are least heights, because an official player makes its tile higher.
  const tiles = (size: ViewStyle) =>
    slides.map((slide, index) => (
      <View key={index} className={`overflow-hidden ${corners}`} style={size}>
        <MediaTile slide={slide} {...owner} />
      </View>
    ));

  if (slides.length === 1) {
    const aspect = aspectOf(first, tallest, 1.8);
    const minHeight = Math.min((listWidth * alone) / aspect, highest);
    return tiles({ minHeight, maxWidth: highest * aspect });
  }
  const side = Math.round(Math.min(listWidth * inRow, highest * 0.8));
  return <SlideRow side={side}>{tiles({ minHeight: side, width: side })}</SlideRow>;
}
