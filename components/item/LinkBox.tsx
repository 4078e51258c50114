import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Picture } from "@/components/ui/Picture";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useOpenLink } from "@/hooks/app/useOpenLink";
import type { LinkPreview } from "@/lib/item";
import { siteOf } from "@/lib/links";

import { SavedText } from "./SavedText";

/** A link inside a post, as a small card. */
export function LinkBox({ link }: { link: LinkPreview }): ReactNode {
  const openLink = useOpenLink();
  const title = link.title ?? link.url;
  return (
    <Touchable
      role="link"
      label={title}
      className="flex-row items-center gap-3 rounded-2xl border border-edge bg-inset p-2"
      onPress={() => openLink(link.url)}
    >
      <Picture
        source={link.imagePath}
        fallback={<Icon name="link" tone="accent" />}
        className="h-16 w-16 rounded-xl bg-accentTint"
      />
      <View className="flex-1">
        <SavedText text={title} variant="smallBold" numberOfLines={2} />
        <Text variant="hint" tone="muted" numberOfLines={1}>
          {siteOf(link.url)}
        </Text>
      </View>
    </Touchable>
  );
}
