import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { RouteProps } from "@/app/navigation/routes";
import { DetailScreen } from "@/components/item/DetailScreen";
import { sourceName } from "@/components/item/itemLook";
import { MissingItem } from "@/components/item/MissingItem";
import { SavedText } from "@/components/item/SavedText";
import { StatusBanner } from "@/components/item/StatusBanner";
import { Avatar } from "@/components/ui/Avatar";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Picture } from "@/components/ui/Picture";
import { Text } from "@/components/ui/Text";
import { useHandoff } from "@/hooks/app/useHandoff";
import { useItem } from "@/hooks/item/useItem";
import { useAppearance } from "@/hooks/ui/useAppearance";

function Wash() {
  const { palette } = useAppearance();
  return (
    <LinearGradient
      colors={[palette.accentBase, "#818CF8", "#A5B4FC"]}
      start={[0, 0]}
      end={[1, 1]}
      style={[StyleSheet.absoluteFill, { opacity: 0.4 }]}
    />
  );
}

export function ProfileDetail({ route }: RouteProps<"Profile">): ReactNode {
  const item = useItem(route.params.itemId);
  const { openInApp } = useHandoff();
  if (!item) return <MissingItem />;

  const name = sourceName(item);
  const { sourceUrl, deepLink, authorHandle } = item;
  return (
    <DetailScreen item={item} title="Profile">
      <Picture source={item.thumbnailPath} fallback={<Wash />} className="h-56 rounded-hero" />
      <View className="mx-3 -mt-20 gap-4 rounded-hero border border-line bg-card p-6">
        <View className="-mt-16 flex-row flex-wrap items-end justify-between gap-3">
          <View className="rounded-[42px] border-4 border-card bg-card">
            <Avatar name={name} path={item.authorAvatarPath} size={96} />
          </View>
          {sourceUrl !== null && (
            <Button isCompact label="Open in app" onPress={() => openInApp(deepLink, sourceUrl)} />
          )}
        </View>
        <View>
          <SavedText selectable text={name} variant="display" />
          {authorHandle !== null && (
            <Text selectable variant="smallBold" tone="accent">{`@${authorHandle}`}</Text>
          )}
        </View>
        <SavedText selectable hasLiveLinks text={item.text} tone="body" />
        <View className="border-t border-line pt-4">
          <Badge tone="accent" icon="globe-outline" label={item.platform} />
        </View>
        <StatusBanner item={item} />
      </View>
    </DetailScreen>
  );
}
