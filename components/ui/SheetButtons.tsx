import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "./Button";
import type { TouchableProps } from "./Touchable";

/** A form sheet's footer: Cancel, beside the button that these props describe. */
export function SheetButtons(submit: TouchableProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap gap-3">
      <Button look="secondary" label="Cancel" className="grow" onPress={navigation.goBack} />
      <Button className="grow-[6]" {...submit} />
    </View>
  );
}
