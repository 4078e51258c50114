import type { ReactNode } from "react";

import { Avatar } from "@/components/ui/Avatar";
import type { ShownItem } from "@/db/shownItems";

import { sourceName } from "./itemLook";

export function ItemAvatar({ item, size }: { item: ShownItem; size: number }): ReactNode {
  const name = item.kind === "ownPost" ? null : sourceName(item);
  return <Avatar name={name} path={item.authorAvatarPath} size={size} />;
}
