import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { RouteProps } from "@/app/navigation/routes";
import { Recordings } from "@/components/episode/Recordings";
import { AuthorLine } from "@/components/item/AuthorLine";
import { CountChips } from "@/components/item/CountChips";
import { DetailScreen } from "@/components/item/DetailScreen";
import { Folded } from "@/components/item/Folded";
import { Gallery } from "@/components/item/Gallery";
import { kindLooks } from "@/components/item/itemLook";
import { LinkBox } from "@/components/item/LinkBox";
import { MissingItem } from "@/components/item/MissingItem";
import { PdfButton } from "@/components/item/PdfButton";
import { QuoteBox } from "@/components/item/QuoteBox";
import { RichText } from "@/components/item/RichText";
import { SavedText } from "@/components/item/SavedText";
import { slidesOf } from "@/components/item/slides";
import { StatusBanner } from "@/components/item/StatusBanner";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { useHandoff } from "@/hooks/app/useHandoff";
import { useOpenLink } from "@/hooks/app/useOpenLink";
import { useItem } from "@/hooks/item/useItem";
import { formatDate } from "@/lib/format";

function SourceButtons({ url, isCarousel }: { url: string; isCarousel: boolean }) {
  const openLink = useOpenLink();
  const { openInApp } = useHandoff();
  return (
    <View className="gap-3 px-2">
      {isCarousel && (
        <Button
          look="tinted"
          icon="albums-outline"
          label="See the whole post"
          onPress={() => openInApp(null, url)}
        />
      )}
      <Button
        look="secondary"
        icon="open-outline"
        label="Open original"
        onPress={() => openLink(url)}
      />
      <Text selectable variant="hint" tone="muted" numberOfLines={2} className="px-4 text-center">
        {url}
      </Text>
    </View>
  );
}

function EditButton({ itemId }: { itemId: string }) {
  const navigation = useNavigation();
  return (
    <Button
      look="secondary"
      icon="create-outline"
      label="Edit"
      className="mx-2"
      onPress={() => navigation.navigate("Compose", { itemId })}
    />
  );
}

/** The screen of a post, a video or a link. */
export function PostDetail({ route }: RouteProps<"Post">): ReactNode {
  const item = useItem(route.params.itemId);
  if (!item) return <MissingItem />;

  return (
    <DetailScreen item={item} title={kindLooks[item.kind].name}>
      <View className="gap-4 rounded-hero border border-line bg-card p-5">
        <AuthorLine item={item} />
        <Folded warning={item.contentWarning}>
          <SavedText selectable text={item.title} variant="display" />
          {item.kind === "video" && <Gallery itemId={item.id} slides={slidesOf(item)} />}
          <RichText selectable item={item} variant="lead" />
          {item.kind !== "video" && <Gallery itemId={item.id} slides={slidesOf(item)} />}
          <Recordings media={item.media} />
          {item.links?.map((link) => (
            <LinkBox key={link.url} link={link} />
          ))}
          {item.quotedItem && <QuoteBox isWhole itemId={item.id} quote={item.quotedItem} />}
          <PdfButton media={item.media} />
        </Folded>
        {item.postedAt !== null && (
          <View className="flex-row flex-wrap justify-between gap-2 border-y border-line py-3">
            <Text variant="caption" tone="muted">{`Posted ${formatDate(item.postedAt)}`}</Text>
            <Text variant="caption" tone="muted">
              {item.platform}
            </Text>
          </View>
        )}
        <CountChips isLarge counts={item.counts} />
        <StatusBanner item={item} />
      </View>
      {item.sourceUrl !== null && (
        <SourceButtons url={item.sourceUrl} isCarousel={item.isCarousel} />
      )}
      {item.kind === "ownPost" && item.deletedAt === null && <EditButton itemId={item.id} />}
    </DetailScreen>
  );
}
