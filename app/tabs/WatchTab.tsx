import type { ReactNode } from "react";

import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";

export function WatchTab(): ReactNode {
  return <Screen header={<Header title="WatchTab" />}>{null}</Screen>;
}
