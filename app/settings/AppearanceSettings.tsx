import type { ReactNode } from "react";

import { AccentSwatches } from "@/components/settings/AccentSwatches";
import { AppearancePreview } from "@/components/settings/AppearancePreview";
import { SchemeTiles } from "@/components/settings/SchemeTiles";
import { Header } from "@/components/ui/Header";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { Section } from "@/components/ui/Section";
import { useAppearanceChoice } from "@/hooks/settings/useAppearanceChoice";

export function AppearanceSettings(): ReactNode {
  const { scheme, accent, chooseScheme, chooseAccent } = useAppearanceChoice();
  return (
    <ScrollScreen header={<Header title="Appearance" />}>
      <Section caption="Preview">
        <AppearancePreview />
      </Section>
      <Section caption="Theme">
        <SchemeTiles chosen={scheme} onChoose={chooseScheme} />
      </Section>
      <Section caption="Accent">
        <AccentSwatches chosen={accent} onChoose={chooseAccent} />
      </Section>
    </ScrollScreen>
  );
}
