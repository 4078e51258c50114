import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Group } from "@/components/ui/Group";
import { Row } from "@/components/ui/Row";
import type { FeedForm } from "@/hooks/feeds/useFeedForm";
import { useSourcePicker } from "@/hooks/localFeeds/useSourcePicker";
import { itemKinds } from "@/lib/item";
import { limits } from "@/lib/limits";

interface Props extends Pick<FeedForm, "fields" | "change"> {
  /** Only a feed that is not saved yet can go back to holding saved items. */
  isNew: boolean;
}

/** The feed editor's choice of a folder or photo album. */
export function SourceFields({ fields, change, isNew }: Props): ReactNode {
  const { albums, pickFolder, showAlbums, choose } = useSourcePicker(({ bookmark, name }) =>
    change({
      localFolderBookmark: bookmark,
      localFolderName: name,
      name: fields.name || [...name].slice(0, limits.feedNameLength).join(""),
      // A local feed has no fields for these, so nothing set earlier may linger in them.
      kinds: [...itemKinds],
      hiddenFromHome: false,
    }),
  );
  const clear = () => change({ localFolderBookmark: null, localFolderName: null });

  return (
    <>
      {fields.localFolderName !== null && (
        <Banner
          icon="folder-open"
          tone="accent"
          title={fields.localFolderName}
          message="This feed shows its photos and videos"
        >
          {isNew && <Button isCompact look="plain" label="Clear" onPress={clear} />}
        </Banner>
      )}
      <Group
        caption={fields.localFolderName === null ? "Or make it a local feed" : "Change its source"}
        note="Your files are only read. They are never copied, synced or exported."
      >
        <Row
          icon="folder-open-outline"
          label="Pick a folder"
          hint="On this device or a drive"
          onPress={pickFolder}
        />
        <Row
          icon="images-outline"
          label="Pick an album"
          hint="From your photo library"
          onPress={showAlbums}
        />
        {albums.map((album) => (
          <Row
            key={album.bookmark}
            icon="albums-outline"
            tone="muted"
            label={album.name}
            trailing={null}
            className="py-2 pl-10 pr-5"
            onPress={() => choose(album)}
          />
        ))}
      </Group>
    </>
  );
}
