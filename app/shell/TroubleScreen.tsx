import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Text } from "@/components/ui/Text";
import { Themed } from "@/components/ui/Themed";
import { useSystemScheme } from "@/hooks/ui/useSystemScheme";
import { paletteFor } from "@/lib/theme/palette";

interface Props {
  title: string;
  error: unknown;
  onRetry: () => void;
}

/** Needs neither the library nor the store, since either may be what failed. */
export function TroubleScreen({ title, error, onRetry }: Props): ReactNode {
  const scheme = useSystemScheme();
  return (
    <Themed scheme={scheme} palette={paletteFor(scheme, "sky")}>
      <ScrollView className="bg-page" contentContainerClassName="grow justify-center py-16">
        <EmptyState
          icon="bandage-outline"
          title={title}
          message="Nothing has been deleted. Try again. If this keeps happening, free some storage or update Tuckaway, but don't uninstall it: that would remove your saves."
        >
          <Button label="Try again" onPress={onRetry} />
          <Text
            selectable
            variant="hint"
            tone="muted"
            numberOfLines={4}
            className="px-6 text-center"
          >
            {String(error)}
          </Text>
        </EmptyState>
      </ScrollView>
    </Themed>
  );
}
