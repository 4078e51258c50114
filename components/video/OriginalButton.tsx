import type { ReactNode } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { useOpenLink } from "@/hooks/app/useOpenLink";

import type { OnlineClip } from "./clip";

/** Stands beside every official player, since some refuse a video without telling us. */
export function OriginalButton({
  clip: { platform, originalUrl },
}: {
  clip: OnlineClip;
}): ReactNode {
  const openLink = useOpenLink();
  if (originalUrl === null) return null;
  return (
    <IconButton
      isBare
      icon="open-outline"
      tone="onFill"
      label={`Open original on ${platform}`}
      onPress={() => openLink(originalUrl)}
    />
  );
}
