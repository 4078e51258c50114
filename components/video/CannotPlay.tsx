import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useOpenLink } from "@/hooks/app/useOpenLink";

const reasons = {
  offline: { icon: "cloud-offline-outline", message: "You're offline, and this plays online" },
  refused: { icon: "hand-left-outline", message: "The site won't let this play here" },
  failed: { icon: "alert-circle-outline", message: "The player didn't load" },
  unreadable: { icon: "alert-circle-outline", message: "This file can't be played" },
  notKept: { icon: "cloud-outline", message: "This isn't kept on this device" },
} as const;

interface Props {
  reason: keyof typeof reasons;
  originalUrl: string | null;
}

/** Stands in a player's place, says why, and offers the original. */
export function CannotPlay({ reason, originalUrl }: Props): ReactNode {
  const openLink = useOpenLink();
  const { icon, message } = reasons[reason];
  return (
    <View className="grow items-center justify-center gap-2.5 p-3">
      <Icon name={icon} size={28} />
      <Text role="alert" variant="smallBold" className="text-center">
        {message}
      </Text>
      {originalUrl !== null && (
        <Button
          isCompact
          look="secondary"
          icon="open-outline"
          label="Open original"
          onPress={() => openLink(originalUrl)}
        />
      )}
    </View>
  );
}
