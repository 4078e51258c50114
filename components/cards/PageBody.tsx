import type { ReactNode } from "react";

import { PdfButton } from "@/components/item/PdfButton";
import { SavedText } from "@/components/item/SavedText";
import { Picture } from "@/components/ui/Picture";
import { formatReadingTime } from "@/lib/format";

import type { CardBodyProps } from "./cardBody";
import { LengthLine } from "./LengthLine";

/** An article, or any other link. */
export function PageBody({ item }: CardBodyProps): ReactNode {
  const { isRightToLeft, thumbnailPath, wordCount } = item;
  return (
    <>
      <SavedText
        text={item.title}
        isRightToLeft={isRightToLeft}
        variant="headline"
        numberOfLines={4}
      />
      <SavedText
        text={item.text}
        isRightToLeft={isRightToLeft}
        variant="small"
        tone="muted"
        numberOfLines={thumbnailPath ? 2 : 4}
      />
      {thumbnailPath !== null && (
        <Picture source={thumbnailPath} className="aspect-[1.8] w-full rounded-3xl bg-inset" />
      )}
      <PdfButton media={item.media} />
      {wordCount !== null && (
        <LengthLine
          item={item}
          icon="book-outline"
          length={formatReadingTime(wordCount)}
          doneLabel="Read"
        />
      )}
    </>
  );
}
