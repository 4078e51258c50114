import type { TextStyle } from "react-native";

import type { IconName } from "@/components/ui/Icon";
import type { ShownItem } from "@/db/shownItems";
import type { ItemKind, MediaMode } from "@/lib/item";

export const kindLooks: Record<ItemKind, { name: string; icon: IconName }> = {
  post: { name: "Post", icon: "chatbubble-outline" },
  profile: { name: "Profile", icon: "person-outline" },
  video: { name: "Video", icon: "play-outline" },
  article: { name: "Article", icon: "newspaper-outline" },
  ownPost: { name: "Own post", icon: "create-outline" },
  link: { name: "Link", icon: "link-outline" },
  episode: { name: "Episode", icon: "headset-outline" },
};

export const mediaModeLabels: Record<MediaMode, string> = {
  full: "Keep photos and videos",
  textThumb: "Text and thumbnail",
};

/** Whose it is: the site for a page, and otherwise the author. */
export function sourceName(item: ShownItem): string {
  if (item.kind === "ownPost") return "You";
  if (item.kind === "article" || item.kind === "link") return item.siteName ?? item.platform;
  const profileTitle = item.kind === "profile" ? item.title : null;
  return item.authorName ?? profileTitle ?? item.authorHandle ?? item.platform;
}

/** What stands under the source's name, without repeating it. */
export function sourceDetails(item: ShownItem): string[] {
  if (item.kind === "ownPost") return [];
  const isPage = item.kind === "article" || item.kind === "link";
  const details = isPage
    ? [item.authorName]
    : [item.authorHandle && `@${item.authorHandle}`, item.platform];
  return details.filter(
    (detail): detail is string => Boolean(detail) && detail !== sourceName(item),
  );
}

/** A few words that tell this item from the others. A content warning stays folded here too. */
export function shortName(item: ShownItem): string {
  const name =
    item.kind === "profile" ? sourceName(item) : (item.contentWarning ?? item.title ?? item.text);
  return [...(name || item.sourceUrl || "Your post").slice(0, 200)].slice(0, 80).join("");
}

/** Only a page declares its direction. Other text is judged by its first letter. */
export function directionOf(text: string, isDeclaredRightToLeft = false): TextStyle | undefined {
  const isRightToLeft = isDeclaredRightToLeft || /^\P{L}*[\p{sc=Arabic}\p{sc=Hebrew}]/u.test(text);
  return isRightToLeft ? { writingDirection: "rtl", textAlign: "right" } : undefined;
}
