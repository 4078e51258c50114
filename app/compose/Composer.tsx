import type { ReactNode } from "react";
import { View } from "react-native";

import type { RouteProps } from "@/app/navigation/routes";
import { AttachedLinks } from "@/components/compose/AttachedLinks";
import { AttachedMedia } from "@/components/compose/AttachedMedia";
import { ComposerHeader } from "@/components/compose/ComposerHeader";
import { DraftLine } from "@/components/compose/DraftLine";
import { KeyboardRow } from "@/components/compose/KeyboardRow";
import { RichTextInput } from "@/components/compose/RichTextInput";
import { Toolbar } from "@/components/compose/Toolbar";
import { FeedPicker } from "@/components/feeds/FeedPicker";
import { MissingItem } from "@/components/item/MissingItem";
import { Avatar } from "@/components/ui/Avatar";
import { Banner } from "@/components/ui/Banner";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import type { Draft } from "@/db/drafts";
import { useAttachments } from "@/hooks/compose/useAttachments";
import { useDraft } from "@/hooks/compose/useDraft";
import { useDraftActions } from "@/hooks/compose/useDraftActions";
import { useDraftFeeds } from "@/hooks/compose/useDraftFeeds";
import { useEditor } from "@/hooks/compose/useEditor";
import { useOpenDraft } from "@/hooks/compose/useOpenDraft";

function DraftScreen({ start, onDiscarded }: { start: Draft; onDiscarded: () => void }) {
  const form = useDraft(start);
  const editor = useEditor();
  const attachments = useAttachments(form);
  const chooseFeeds = useDraftFeeds(form);
  const { isPosting, post, discard, cancel } = useDraftActions(form, onDiscarded);
  if (!form.canShow) return <MissingItem />;

  const { itemId, media, links, feedIds } = form.draft;
  const { isAttaching, loadingUrls, removeMedia, removeLink } = attachments;
  const isBusy = isAttaching || isPosting;
  const header = (
    <ComposerHeader
      isEdit={itemId !== null}
      canPost={!form.isBlank && !isBusy}
      onCancel={cancel}
      onPost={post}
    />
  );
  return (
    <Screen header={header}>
      <KeyboardRow row={<Toolbar editor={editor} attachments={attachments} />}>
        {form.isUnsaved && (
          <Banner
            icon="warning-outline"
            tone="danger"
            title="This draft isn't being saved"
            message="This device's storage may be full. Free some space before you leave."
          />
        )}
        <View className="gap-1">
          <View className="flex-row gap-4">
            <Avatar name={null} path={null} size={48} />
            <View className="flex-1 py-2.5">
              <RichTextInput
                editor={editor}
                initialHtml={start.richText}
                onChange={(richText) => form.change({ richText })}
              />
            </View>
          </View>
          <AttachedMedia media={media} isAttaching={isAttaching} onRemove={removeMedia} />
          <AttachedLinks links={links} loadingUrls={loadingUrls} onRemove={removeLink} />
        </View>
        <Section caption="Post to">
          <FeedPicker feedIds={feedIds} onChange={chooseFeeds} />
        </Section>
        {form.holdsWork && !form.isUnsaved && <DraftLine isBusy={isBusy} onDiscard={discard} />}
      </KeyboardRow>
    </Screen>
  );
}

/** Writes an own post, or with `itemId` edits one. */
export function Composer({ route }: RouteProps<"Compose">): ReactNode {
  const [draft, startOver] = useOpenDraft(route.params.itemId ?? null);
  if (!draft) return <MissingItem />;
  return <DraftScreen key={draft.id} start={draft} onDiscarded={startOver} />;
}
