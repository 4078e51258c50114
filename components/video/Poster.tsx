import type { ReactNode } from "react";

import { Picture } from "@/components/ui/Picture";

export function Poster({ path }: { path: string | null }): ReactNode {
  return <Picture source={path} fit="contain" fallback={null} className="absolute inset-0" />;
}
