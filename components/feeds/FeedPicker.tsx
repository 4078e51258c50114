import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Field } from "@/components/ui/Field";
import { useFeeds } from "@/hooks/feeds/useFeeds";
import { useQuickFeed } from "@/hooks/feeds/useQuickFeed";
import { takesItems } from "@/lib/feed";
import { toggled } from "@/lib/toggled";

import { feedIcon } from "./feedLook";

function NewFeedField({ onCreated }: { onCreated: (feedId: string) => void }) {
  const { name, setName, error, create } = useQuickFeed(onCreated);
  return (
    <Field
      autoFocus
      label="New feed's name"
      enterKeyHint="done"
      value={name}
      error={error}
      trailing={<Button isCompact look="tinted" label="Create" onPress={create} />}
      onChangeText={setName}
      onSubmitEditing={create}
    />
  );
}

interface Props {
  /** None means Home alone. */
  feedIds: readonly string[];
  onChange: (feedIds: string[]) => void;
}

export function FeedPicker({ feedIds, onChange }: Props): ReactNode {
  const feeds = useFeeds().filter(takesItems);
  const [isNaming, setNaming] = useState(false);

  function chooseNew(feedId: string) {
    setNaming(false);
    onChange([...feedIds, feedId]);
  }

  return (
    <View className="gap-2">
      <View role="group" aria-label="Feeds" className="flex-row flex-wrap gap-x-2">
        <Chip
          label="Home only"
          icon="file-tray-full-outline"
          isChosen={feedIds.length === 0}
          onPress={() => onChange([])}
        />
        {feeds.map((feed) => (
          <Chip
            key={feed.id}
            label={feed.name}
            icon={feedIcon(feed)}
            isChosen={feedIds.includes(feed.id)}
            onPress={() => onChange(toggled(feedIds, feed.id))}
          />
        ))}
        {!isNaming && <Chip label="New feed" icon="add" onPress={() => setNaming(true)} />}
      </View>
      {isNaming && <NewFeedField onCreated={chooseNew} />}
    </View>
  );
}
