import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { useAppearance } from "@/hooks/ui/useAppearance";
import { useTabPillSpace } from "@/hooks/ui/useTabPillSpace";

/** The floating button. It shows a pen, since + in the header saves a link. */
export function ComposeButton(): ReactNode {
  const navigation = useNavigation();
  const { palette } = useAppearance();
  const pill = useTabPillSpace();
  const { right } = useSafeAreaInsets();
  return (
    <Touchable
      label="Write a post"
      haptic="medium"
      className="absolute h-16 w-16 items-center justify-center rounded-3xl border-2 border-white/20 bg-accentFill"
      style={{
        right: right + 24,
        bottom: pill.top + 14,
        boxShadow: `0 10px 15px ${palette.accentBase}4D`,
      }}
      onPress={() => navigation.navigate("Compose", {})}
    >
      <Icon name="pencil" size={26} tone="onFill" />
    </Touchable>
  );
}
