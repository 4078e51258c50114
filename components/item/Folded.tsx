import { type ReactNode, useState } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";

/** Keeps content behind its content warning, if it has one, until the user asks to see it. */
export function Folded({
  warning,
  children,
}: {
  warning: string | null;
  children: ReactNode;
}): ReactNode {
  const [isOpen, setOpen] = useState(false);
  if (!warning) return children;
  return (
    <>
      <Banner icon="eye-off-outline" tone="title" title="Content warning" message={warning}>
        <Button
          isCompact
          look="plain"
          label={isOpen ? "Hide" : "Show"}
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
        />
      </Banner>
      {isOpen && children}
    </>
  );
}
