import type { ReactNode } from "react";

import { HeaderRow } from "@/components/ui/Header";
import { ScrollScreen } from "@/components/ui/ScrollScreen";

/** The screen in a pager's place while there is nothing to page through. */
export function NoVideos({
  title,
  children,
}: {
  title: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <ScrollScreen header={<HeaderRow>{title}</HeaderRow>} className="pb-24">
      {children}
    </ScrollScreen>
  );
}
