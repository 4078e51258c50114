import type { ReactNode } from "react";

import { SavedText } from "@/components/item/SavedText";
import { Badge } from "@/components/ui/Badge";

import type { CardBodyProps } from "./cardBody";

export function ProfileBody({ item }: CardBodyProps): ReactNode {
  return (
    <>
      <SavedText text={item.text} tone="body" numberOfLines={3} />
      <Badge tone="accent" icon="person-outline" label="Profile" />
    </>
  );
}
