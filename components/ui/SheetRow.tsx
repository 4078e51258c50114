import type { ReactNode } from "react";

import { Row, type RowProps } from "./Row";

/** One action or choice in a `Sheet`. */
export function SheetRow({ tone = "body", trailing = null, ...props }: RowProps): ReactNode {
  const surface = tone === "danger" ? "bg-dangerTint" : "bg-inset";
  return (
    <Row
      haptic="medium"
      tone={tone}
      trailing={trailing}
      className={`rounded-row py-2.5 pl-3 pr-5 ${surface}`}
      {...props}
    />
  );
}
