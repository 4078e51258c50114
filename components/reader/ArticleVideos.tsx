import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import type { ShownItem } from "@/db/shownItems";
import { pluralize } from "@/lib/format";

import { BottomBar } from "./BottomBar";

/** The Reader's page holds no player, so an article's kept videos open in the full-screen one. */
export function ArticleVideos({ item }: { item: ShownItem }): ReactNode {
  const navigation = useNavigation();
  const videos = item.media.filter(({ type, localPath }) => type === "video" && localPath);
  const [first] = videos;
  if (!first) return null;

  return (
    <BottomBar note={`${pluralize(videos.length, "video")} in this article`}>
      <Button
        isCompact
        look="tinted"
        icon="play"
        label="Play"
        onPress={() => navigation.navigate("Videos", { itemId: item.id, path: first.localPath })}
      />
    </BottomBar>
  );
}
