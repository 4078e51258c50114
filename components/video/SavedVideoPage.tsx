import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { VideoRef } from "@/db/videos";
import { useFileUri } from "@/hooks/data/useFileUri";
import { useItem } from "@/hooks/item/useItem";

import { clipAt } from "./clip";
import { ItemCaption } from "./ItemCaption";
import type { PageState } from "./pageState";
import { VideoPage } from "./VideoPage";

function Warning({ warning, onShow }: { warning: string; onShow: () => void }) {
  return (
    <View className="max-w-dialog flex-1 items-center justify-center gap-3 self-center px-8">
      <Icon name="eye-off-outline" size={42} tone="accent" />
      <Text role="heading" variant="title">
        Content warning
      </Text>
      <Text tone="body" numberOfLines={4} className="text-center">
        {warning}
      </Text>
      <Button look="secondary" label="Show" className="mt-2 min-w-32" onPress={onShow} />
    </View>
  );
}

interface Props extends PageState {
  video: VideoRef;
  /** The user has gone past its content warning, here or on its card. */
  isUnfolded: boolean;
  onUnfold: () => void;
}

export function SavedVideoPage({ video, isUnfolded, onUnfold, ...state }: Props): ReactNode {
  const item = useItem(video.itemId);
  const uriOf = useFileUri();
  if (!item) return null;
  if (item.contentWarning && !isUnfolded) {
    return <Warning warning={item.contentWarning} onShow={onUnfold} />;
  }

  const clip = clipAt(item, video.path, uriOf);
  return <VideoPage {...state} clip={clip} caption={<ItemCaption item={item} clip={clip} />} />;
}
