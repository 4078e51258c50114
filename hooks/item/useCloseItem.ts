import { StackActions, useNavigation } from "@react-navigation/native";

const isAbout = (itemId: string, params: object = {}) =>
  "itemId" in params && params.itemId === itemId;

/** Closes the item's menu and any screen of its own beneath that, back to the list. */
export function useCloseItem(itemId: string): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.dispatch(({ routes }) => {
      const list = routes.findLastIndex((route) => !isAbout(itemId, route.params));
      return StackActions.pop(routes.length - 1 - list);
    });
}
