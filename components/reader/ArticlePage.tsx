import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { ScrollView } from "react-native";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { WebFrame } from "@/components/ui/WebFrame";
import type { ShownItem } from "@/db/shownItems";
import { useOpenLink } from "@/hooks/app/useOpenLink";
import { useReaderFrame } from "@/hooks/reader/useReaderFrame";
import { useReaderPage } from "@/hooks/reader/useReaderPage";
import type { ReadingPlace } from "@/hooks/reader/useReadingPlace";

interface Props {
  item: ShownItem;
  place: ReadingPlace;
}

/** The "Reader" tab. */
export function ArticlePage(props: Props): ReactNode {
  const [hasFailed, setFailed] = useState(false);
  if (!hasFailed) return <ArticleFrame {...props} onError={() => setFailed(true)} />;

  return (
    <ScrollView contentContainerClassName="py-12">
      <EmptyState
        icon="alert-circle-outline"
        title="This article didn't open"
        message="Your copy is safe. If this device's storage is full, free a little first."
      >
        <Button label="Try again" onPress={() => setFailed(false)} />
      </EmptyState>
    </ScrollView>
  );
}

function ArticleFrame({ item, place, onError }: Props & { onError: () => void }) {
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const path = useReaderPage(item, onError);
  const connection = useReaderFrame(place, (picture) => {
    const isInGallery = item.media.some(({ localPath }) => localPath === picture);
    if (isInGallery) navigation.navigate("Photos", { itemId: item.id, startAt: picture });
  });

  if (!path) return null;
  return (
    <WebFrame
      label="Article"
      source={{ path }}
      runsScripts
      onOpenLink={openLink}
      onError={onError}
      {...connection}
    />
  );
}
