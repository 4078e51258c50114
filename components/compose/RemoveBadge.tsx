import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";

/** Puts a round cross on an attachment's corner. */
export function RemoveBadge({ children, ...button }: TouchableProps): ReactNode {
  return (
    <View className="pr-2 pt-2">
      {children}
      <Touchable className="absolute right-0 top-0 h-11 w-11 items-end" {...button}>
        <View className="h-7 w-7 items-center justify-center rounded-full border-2 border-page bg-solid">
          <Icon name="close" size={15} tone="onFill" />
        </View>
      </Touchable>
    </View>
  );
}
