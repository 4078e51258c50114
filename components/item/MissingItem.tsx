import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { ScrollScreen } from "@/components/ui/ScrollScreen";

/** The screen for an item that is gone or locked. It does not say which. */
export function MissingItem(): ReactNode {
  const navigation = useNavigation();
  return (
    <ScrollScreen header={<Header title="Not found" />}>
      <EmptyState
        icon="help-outline"
        title="Nothing to show"
        message="This item has been deleted, merged with another or locked."
      >
        <Button label="Go back" onPress={navigation.goBack} />
      </EmptyState>
    </ScrollScreen>
  );
}
