import type { ReactNode } from "react";

import { Section } from "@/components/ui/Section";
import { Segmented } from "@/components/ui/Segmented";
import type { FeedForm } from "@/hooks/feeds/useFeedForm";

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

const notes = {
  savedAt: undefined,
  postedAt: "Items with no date come last.",
  local: "An album goes by date taken, and a folder by file name.",
};

export function SortFields({ fields, change }: Pick<FeedForm, "fields" | "change">): ReactNode {
  const isLocal = fields.localFolderBookmark !== null;
  return (
    <Section caption="Sort" note={notes[isLocal ? "local" : fields.sortField]}>
      {!isLocal && (
        <Segmented
          label="Sort by"
          options={sortFields}
          value={fields.sortField}
          onChange={(sortField) => change({ sortField })}
        />
      )}
      <Segmented
        label="Order"
        options={isLocal ? localSortDirs : sortDirs}
        value={fields.sortDir}
        onChange={(sortDir) => change({ sortDir })}
      />
    </Section>
  );
}
