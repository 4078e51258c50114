import type { ReactNode } from "react";
import { View } from "react-native";

import type { RouteProps } from "@/app/navigation/routes";
import { KindChips } from "@/components/feeds/KindChips";
import { PrivacyFields } from "@/components/feeds/PrivacyFields";
import { SortFields } from "@/components/feeds/SortFields";
import { SourceFields } from "@/components/localFeeds/SourceFields";
import { Button } from "@/components/ui/Button";
import { Field, FieldError } from "@/components/ui/Field";
import { Group } from "@/components/ui/Group";
import { Header } from "@/components/ui/Header";
import { Row } from "@/components/ui/Row";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { Section } from "@/components/ui/Section";
import { useFeedForm } from "@/hooks/feeds/useFeedForm";
import { useFeeds } from "@/hooks/feeds/useFeeds";

export function FeedEditor({ route }: RouteProps<"FeedEditor">): ReactNode {
  const feed = useFeeds().find(({ id }) => id === route.params.feedId);
  const form = useFeedForm(feed);
  const { fields, errors, change, save, remove } = form;
  const isLocal = fields.localFolderBookmark !== null;
  const isHome = feed?.isHome ?? false;

  const header = (
    <Header title={feed ? "Edit feed" : "New feed"} subtitle={feed?.name}>
      <Button isCompact label="Save" onPress={save} />
    </Header>
  );
  return (
    <ScrollScreen header={header}>
      {!isHome && (
        <Field
          label="Name"
          placeholder="Cooking, Design, Weekend…"
          autoFocus={!feed}
          value={fields.name}
          error={errors.name}
          onChangeText={(name) => change({ name })}
        />
      )}

      {!isLocal && (
        <Section caption="Show">
          <View className="flex-row flex-wrap gap-x-2">
            <KindChips kinds={fields.kinds} onChange={(kinds) => change({ kinds })} />
          </View>
          <FieldError message={errors.kinds} />
        </Section>
      )}
      {(isLocal || !feed) && <SourceFields fields={fields} change={change} isNew={!feed} />}
      <SortFields fields={fields} change={change} />

      {!isHome && <PrivacyFields fields={fields} change={change} />}

      {feed && !isHome && (
        <Group caption="Remove">
          <Row
            icon="trash-outline"
            tone="danger"
            label="Delete feed"
            hint="Its items are not deleted"
            onPress={remove}
          />
        </Group>
      )}
    </ScrollScreen>
  );
}
