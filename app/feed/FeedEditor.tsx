import type { ReactNode } from "react";
import { View } from "react-native";

import type { RouteProps } from "@/app/navigation/routes";
import { KindChips } from "@/components/feeds/KindChips";
import { PrivacyFields } from "@/components/feeds/PrivacyFields";
import { SourceFields } from "@/components/localFeeds/SourceFields";
import { Button } from "@/components/ui/Button";
import { Field, FieldError } from "@/components/ui/Field";
import { Group } from "@/components/ui/Group";
import { Header } from "@/components/ui/Header";
import { Row } from "@/components/ui/Row";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { Section } from "@/components/ui/Section";
import { Segmented } from "@/components/ui/Segmented";
import { type FeedForm, useFeedForm } from "@/hooks/feeds/useFeedForm";
import { useFeeds } from "@/hooks/feeds/useFeeds";

const sortFields = [
  { value: "savedAt", label: "Date saved" },
  { value: "postedAt", label: "Date posted" },
] as const;

const sortDirs = [
  { value: "desc", label: "Newest first" },
  { value: "asc", label: "Oldest first" },
] as const;

const localSortDirs = [
  { value: "desc", label: "Newest · Z–A" },
  { value: "asc", label: "Oldest · A–Z" },
] as const;

function KindsAndSort({ fields, errors, change }: FeedForm) {
  return (
    <>
      <Section caption="Show">
        <View className="flex-row flex-wrap gap-x-2">
          <KindChips kinds={fields.kinds} onChange={(kinds) => change({ kinds })} />
        </View>
        <FieldError message={errors.kinds} />
      </Section>

      <Section
        caption="Sort"
        note={fields.sortField === "postedAt" ? "Items with no date come last." : undefined}
      >
        <Segmented
          label="Sort by"
          options={sortFields}
          value={fields.sortField}
          onChange={(sortField) => change({ sortField })}
        />
        <Segmented
          label="Order"
          options={sortDirs}
          value={fields.sortDir}
          onChange={(sortDir) => change({ sortDir })}
        />
      </Section>
    </>
  );
}

function LocalOrder({ fields, change }: FeedForm) {
  return (
    <Section caption="Sort" note="An album goes by date taken, and a folder by file name.">
      <Segmented
        label="Order"
        options={localSortDirs}
        value={fields.sortDir}
        onChange={(sortDir) => change({ sortDir })}
      />
    </Section>
  );
}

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

      {!isLocal && <KindsAndSort {...form} />}
      {(isLocal || !feed) && <SourceFields fields={fields} change={change} isNew={!feed} />}
      {isLocal && <LocalOrder {...form} />}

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
