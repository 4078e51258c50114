import type { ReactNode } from "react";

import { Icon } from "./Icon";
import { Row, type RowProps } from "./Row";

export function RadioRow({ isChosen, ...props }: RowProps & { isChosen: boolean }): ReactNode {
  const mark = (
    <Icon
      name={isChosen ? "radio-button-on" : "radio-button-off"}
      size={22}
      tone={isChosen ? "accent" : "muted"}
    />
  );
  return <Row role="radio" aria-checked={isChosen} trailing={mark} {...props} />;
}
