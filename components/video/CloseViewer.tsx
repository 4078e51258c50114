import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { IconButton } from "@/components/ui/IconButton";

/** Starts a viewer's header, and pushes the other buttons to its far end. */
export function CloseViewer(): ReactNode {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="close"
      tone="onFill"
      label="Close"
      className="mr-auto"
      onPress={navigation.goBack}
    />
  );
}
