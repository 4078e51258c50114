import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Picture } from "@/components/ui/Picture";
import { Touchable } from "@/components/ui/Touchable";
import { VideoTile } from "@/components/video/VideoTile";

import type { Slide } from "./slides";

export interface MediaOwner {
  itemId: string;
  /** The feed whose videos follow this one in the full-screen player. */
  feedId?: string;
}

/** Fills its parent. A photo opens in the viewer, and a video plays in place. */
export function MediaTile({ slide, ...owner }: MediaOwner & { slide: Slide }): ReactNode {
  const navigation = useNavigation();
  const { type, localPath, alt } = slide;
  if (type === "video") return <VideoTile video={slide} {...owner} />;
  if (!localPath) return null;
  return (
    <Touchable
      label={alt ? `Photo: ${alt}` : "Photo"}
      className="flex-1"
      onPress={() => navigation.navigate("Photos", { itemId: owner.itemId, startAt: localPath })}
    >
      <Picture source={localPath} className="flex-1 bg-inset" />
    </Touchable>
  );
}
