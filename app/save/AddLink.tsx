import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { RouteProps } from "@/app/navigation/routes";
import { FeedPicker } from "@/components/feeds/FeedPicker";
import { mediaModeLabels } from "@/components/item/itemLook";
import { Chip } from "@/components/ui/Chip";
import { Field } from "@/components/ui/Field";
import { IconButton } from "@/components/ui/IconButton";
import { Section } from "@/components/ui/Section";
import { Segmented } from "@/components/ui/Segmented";
import { Sheet } from "@/components/ui/Sheet";
import { SheetButtons } from "@/components/ui/SheetButtons";
import { useSaveForm } from "@/hooks/item/useSaveForm";
import { mediaModes } from "@/lib/item";
import { toggled } from "@/lib/toggled";

const mediaOptions = mediaModes.map((value) => ({ value, label: mediaModeLabels[value] }));

/** The Add sheet, and with `sharedText` the form for an incoming share. */
export function AddLink({ route }: RouteProps<"AddLink">): ReactNode {
  const navigation = useNavigation();
  const { sharedText } = route.params;
  const form = useSaveForm(sharedText);

  async function submit() {
    if (!form.isSaving && (await form.save())) navigation.goBack();
  }

  const fieldButton = form.text ? (
    <IconButton isBare icon="close-circle" label="Clear" onPress={() => form.setText("")} />
  ) : (
    <IconButton icon="clipboard-outline" tone="accent" label="Paste" onPress={form.paste} />
  );
  return (
    <Sheet
      title={sharedText === undefined ? "Add a link" : "Save to Tuckaway"}
      footer={<SheetButtons label="Save" disabled={form.isSaving} onPress={submit} />}
    >
      <View className="gap-5 pb-1">
        <Field
          label="Link"
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          value={form.text}
          error={form.error}
          trailing={fieldButton}
          onChangeText={form.setText}
          onSubmitEditing={submit}
        />
        {form.links.length > 1 && (
          <Section caption="Links found">
            <View>
              {form.links.map((link) => (
                <Chip
                  key={link}
                  icon="link-outline"
                  label={link}
                  isChosen={!form.skipped.includes(link)}
                  onPress={() => form.setSkipped(toggled(form.skipped, link))}
                />
              ))}
            </View>
          </Section>
        )}
        <Segmented
          label="Media"
          options={mediaOptions}
          value={form.mediaMode}
          onChange={form.setMediaMode}
        />
        <Section caption="Save to">
          <FeedPicker feedIds={form.feedIds} onChange={form.setFeedIds} />
        </Section>
      </View>
    </Sheet>
  );
}
