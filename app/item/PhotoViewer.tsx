import type { ReactNode } from "react";

import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";

export function PhotoViewer(): ReactNode {
  return <Screen header={<Header title="PhotoViewer" />}>{null}</Screen>;
}
