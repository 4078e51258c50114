import type { ReactNode } from "react";

import { ReaderOptions } from "@/components/reader/ReaderOptions";
import { ReaderSample } from "@/components/settings/ReaderSample";
import { Header } from "@/components/ui/Header";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { Section } from "@/components/ui/Section";

export function ReaderDefaults(): ReactNode {
  return (
    <ScrollScreen header={<Header title="Reader defaults" />}>
      <Section caption="Preview">
        <ReaderSample />
      </Section>
      <Section
        caption="Font, size and theme"
        note="The Aa button in any article changes these too."
      >
        <ReaderOptions />
      </Section>
    </ScrollScreen>
  );
}
