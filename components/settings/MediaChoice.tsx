import type { ReactNode } from "react";

import { mediaModeLabels } from "@/components/item/itemLook";
import { Group } from "@/components/ui/Group";
import { RadioRow } from "@/components/ui/RadioRow";
import type { MediaMode } from "@/lib/item";

const choices = [
  { mode: "full", icon: "images-outline", hint: "A full copy that outlives the original" },
  { mode: "textThumb", icon: "document-text-outline", hint: "Takes far less space" },
] as const;

interface Props {
  caption: string;
  chosen: MediaMode;
  onChoose: (mode: MediaMode) => void;
}

export function MediaChoice({ caption, chosen, onChoose }: Props): ReactNode {
  return (
    <Group caption={caption}>
      {choices.map(({ mode, ...look }) => (
        <RadioRow
          key={mode}
          {...look}
          label={mediaModeLabels[mode]}
          isChosen={mode === chosen}
          onPress={() => onChoose(mode)}
        />
      ))}
    </Group>
  );
}
