import type { ReactNode } from "react";

import type { MediaOwner, Slide } from "@/components/item/MediaTile";
import { Picture } from "@/components/ui/Picture";

export function VideoTile({ video }: MediaOwner & { video: Slide }): ReactNode {
  return <Picture source={video.posterPath} className="flex-1 bg-inset" />;
}
