import type { ReactNode } from "react";

import { Group } from "@/components/ui/Group";
import { SwitchRow } from "@/components/ui/SwitchRow";
import type { FeedForm } from "@/hooks/feeds/useFeedForm";
import { useHasBiometrics } from "@/hooks/locks/useHasBiometrics";

export function PrivacyFields({ fields, change }: Pick<FeedForm, "fields" | "change">): ReactNode {
  const hasBiometrics = useHasBiometrics();
  return (
    <Group caption="Privacy" note="A lock hides a feed. It does not encrypt it.">
      <SwitchRow
        icon="finger-print"
        label="Lock with biometrics"
        hint={
          hasBiometrics === false
            ? "Set up a face or fingerprint in your device's settings first"
            : "Its items hide everywhere until you unlock"
        }
        // An existing lock can always be taken off.
        disabled={!hasBiometrics && !fields.locked}
        isOn={fields.locked}
        onChange={(locked) => change({ locked })}
      />
      {fields.localFolderBookmark === null && (
        <SwitchRow
          icon="eye-off-outline"
          label="Hide from Home"
          hint="Items saved only here stay out of Home"
          isOn={fields.hiddenFromHome}
          onChange={(hiddenFromHome) => change({ hiddenFromHome })}
        />
      )}
    </Group>
  );
}
