import type { ReactNode } from "react";

import { kindLooks } from "@/components/item/itemLook";
import { Chip } from "@/components/ui/Chip";
import { type ItemKind, itemKinds } from "@/lib/item";
import { toggled } from "@/lib/toggled";

interface Props {
  kinds: readonly ItemKind[];
  onChange: (kinds: ItemKind[]) => void;
}

/** A chip for each kind. The parent lays them out. */
export function KindChips({ kinds, onChange }: Props): ReactNode {
  return itemKinds.map((kind) => (
    <Chip
      key={kind}
      icon={kindLooks[kind].icon}
      label={`${kindLooks[kind].name}s`}
      isChosen={kinds.includes(kind)}
      onPress={() => onChange(toggled(kinds, kind))}
    />
  ));
}
