import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { useHandoff } from "@/hooks/app/useHandoff";
import type { Media } from "@/lib/item";

/** Hands a kept PDF to another app. Without one it draws nothing. */
export function PdfButton({ media }: { media: Media[] }): ReactNode {
  const { openPdf } = useHandoff();
  const path = media.find((asset) => asset.type === "document")?.localPath;
  if (!path) return null;
  return (
    <Button
      isCompact
      look="tinted"
      icon="document-text-outline"
      label="Open PDF"
      onPress={() => openPdf(path)}
    />
  );
}
