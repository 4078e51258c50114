import { lazy, type ReactNode, Suspense } from "react";

import type { ShownItem } from "@/db/shownItems";

import type { RichLook } from "./RichLines";
import { SavedText } from "./SavedText";

// It brings the HTML parser with it, so it is loaded when the first own post is drawn.
const RichLines = lazy(() => import("./RichLines"));

/** A post's text with live links, and for an own post with its formatting too. */
export function RichText({ item, ...look }: RichLook & { item: ShownItem }): ReactNode {
  const plain = <SavedText hasLiveLinks text={item.text} tone="body" {...look} />;
  if (!item.richText) return plain;
  return (
    <Suspense fallback={plain}>
      <RichLines html={item.richText} {...look} />
    </Suspense>
  );
}
