import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { RouteProps } from "@/app/navigation/routes";
import { EpisodePlayer } from "@/components/episode/EpisodePlayer";
import { DetailScreen } from "@/components/item/DetailScreen";
import { sourceName } from "@/components/item/itemLook";
import { MissingItem } from "@/components/item/MissingItem";
import { SavedText } from "@/components/item/SavedText";
import { StatusBanner } from "@/components/item/StatusBanner";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Picture } from "@/components/ui/Picture";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import type { ShownItem } from "@/db/shownItems";
import { useOpenLink } from "@/hooks/app/useOpenLink";
import { useItem } from "@/hooks/item/useItem";
import { formatDate } from "@/lib/format";

function Heading({ item }: { item: ShownItem }) {
  const { postedAt, platform, readAt } = item;
  const show = sourceName(item);
  const facts = [
    postedAt && formatDate(postedAt),
    platform !== show && platform,
    readAt && "Played",
  ];
  return (
    <View className="items-center gap-1.5">
      {/* On a phone, a greatest width on the picture itself would not limit its height. */}
      <View className="mb-3 w-3/5 max-w-56">
        <Picture
          source={item.thumbnailPath}
          fallback={<Icon name="headset" size={56} tone="accent" />}
          className="aspect-square w-full rounded-group bg-accentTint"
        />
      </View>
      <Text role="heading" selectable variant="headline" className="text-center">
        {item.title ?? item.sourceUrl}
      </Text>
      <Text variant="smallBold" tone="accent" className="text-center">
        {show}
      </Text>
      <Text variant="caption" tone="muted" className="text-center">
        {facts.filter(Boolean).join(" · ")}
      </Text>
    </View>
  );
}

export function EpisodeDetail({ route }: RouteProps<"Episode">): ReactNode {
  const item = useItem(route.params.itemId);
  const navigation = useNavigation();
  const openLink = useOpenLink();
  if (!item) return <MissingItem />;

  const { text, sourceUrl } = item;
  return (
    <DetailScreen item={item} title="Episode">
      <View className="gap-3 rounded-hero border border-line bg-card p-5">
        <Heading item={item} />
        <EpisodePlayer item={item} />
        <StatusBanner item={item} />
      </View>
      <View className="gap-6 px-2 pt-2">
        {text ? (
          <Section caption="Show notes">
            <SavedText selectable hasLiveLinks text={text} tone="body" className="px-2" />
          </Section>
        ) : null}
        {item.wordCount !== null && (
          <Button
            look="tinted"
            icon="book-outline"
            label="Read the whole post"
            onPress={() => navigation.navigate("Reader", { itemId: item.id })}
          />
        )}
        {sourceUrl !== null && (
          <Button
            look="secondary"
            icon="open-outline"
            label="Open original"
            onPress={() => openLink(sourceUrl)}
          />
        )}
      </View>
    </DetailScreen>
  );
}
