import { type ReactNode, useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import type { CarouselRef } from "react-native-reanimated-carousel";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Pager } from "@/components/item/Pager";
import { SavedText } from "@/components/item/SavedText";
import { SlideButtons } from "@/components/item/SlideButtons";
import { IconButton } from "@/components/ui/IconButton";
import { CloseViewer } from "@/components/video/CloseViewer";
import { DarkScreen } from "@/components/video/DarkScreen";
import { Shade } from "@/components/video/Shade";
import { usePageIndex } from "@/hooks/ui/usePageIndex";

import { type Photo, ZoomablePhoto } from "./ZoomablePhoto";

const keyOf = (photo: Photo) => photo.uri;

/** Photos that fill the screen. A tap hides the controls, or brings them back. */
export function PhotoPager({ photos, startUri }: { photos: Photo[]; startUri: string }): ReactNode {
  const carousel = useRef<CarouselRef>(null);
  const { bottom } = useSafeAreaInsets();
  const [index, turnTo] = usePageIndex(photos, keyOf, startUri);
  const [isZoomed, setZoomed] = useState(false);
  const [showsControls, setShowsControls] = useState(true);

  const header = (
    <>
      <CloseViewer />
      <IconButton
        tone="onFill"
        icon={isZoomed ? "remove-circle-outline" : "add-circle-outline"}
        label={isZoomed ? "Zoom out" : "Zoom in"}
        onPress={() => setZoomed(!isZoomed)}
      />
    </>
  );
  return (
    <DarkScreen header={showsControls && header}>
      <Pager
        ref={carousel}
        orientation="horizontal"
        data={photos}
        keyExtractor={keyOf}
        index={index}
        scrollEnabled={!isZoomed}
        onTurn={(page) => {
          turnTo(page);
          if (page !== index) setZoomed(false);
        }}
        renderPage={(photo, page, frame) => (
          <ZoomablePhoto
            photo={photo}
            frame={frame}
            isZoomed={isZoomed && page === index}
            onZoom={setZoomed}
            onTap={() => setShowsControls(!showsControls)}
          />
        )}
      />
      {showsControls && (
        <Shade edge="bottom" style={{ paddingBottom: bottom + 12 }}>
          <View className="w-full max-w-column self-center px-5">
            <ScrollView className="max-h-24">
              <SavedText
                text={photos[index]?.alt ?? null}
                variant="small"
                className="text-center"
              />
            </ScrollView>
            <SlideButtons carousel={carousel} index={index} count={photos.length} tone="onFill" />
          </View>
        </Shade>
      )}
    </DarkScreen>
  );
}
