import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Header } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import type { ShownItem } from "@/db/shownItems";
import { formatDate } from "@/lib/format";

interface Props {
  item: ShownItem;
  title: string;
  children: ReactNode;
}

/** The frame of one item's own screen, with its menu in the header. */
export function DetailScreen({ item, title, children }: Props): ReactNode {
  const navigation = useNavigation();
  const header = (
    <Header title={title} subtitle={`Saved ${formatDate(item.savedAt)}`}>
      <IconButton
        icon="ellipsis-horizontal"
        label="More"
        onPress={() => navigation.navigate("ItemMenu", { itemId: item.id })}
      />
    </Header>
  );
  return (
    <ScrollScreen header={header} className="gap-4 px-3">
      {children}
    </ScrollScreen>
  );
}
