import type { ReactNode } from "react";
import { View } from "react-native";

import { SavedText } from "@/components/item/SavedText";
import { Icon } from "@/components/ui/Icon";
import { Picture } from "@/components/ui/Picture";

import type { CardBodyProps } from "./cardBody";
import { LengthLine } from "./LengthLine";

export function EpisodeBody({ item }: CardBodyProps): ReactNode {
  const length = item.durationSec ? `${Math.ceil(item.durationSec / 60)} min listen` : "Episode";
  return (
    <>
      <View className="flex-row items-center gap-3 rounded-3xl bg-inset p-2.5">
        <Picture
          source={item.thumbnailPath}
          fallback={<Icon name="headset" size={28} tone="accent" />}
          className="h-20 w-20 rounded-2xl bg-accentTint"
        />
        <SavedText
          text={item.title ?? item.sourceUrl}
          variant="name"
          numberOfLines={4}
          className="flex-1"
        />
      </View>
      <SavedText text={item.text} variant="small" tone="muted" numberOfLines={2} />
      <LengthLine item={item} icon="headset-outline" length={length} doneLabel="Played" />
    </>
  );
}
