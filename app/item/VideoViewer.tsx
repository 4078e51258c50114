import type { ReactNode } from "react";

import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";

export function VideoViewer(): ReactNode {
  return <Screen header={<Header title="VideoViewer" />}>{null}</Screen>;
}
