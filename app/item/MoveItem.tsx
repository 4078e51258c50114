import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import type { RouteProps } from "@/app/navigation/routes";
import { FeedPicker } from "@/components/feeds/FeedPicker";
import { Sheet } from "@/components/ui/Sheet";
import { SheetButtons } from "@/components/ui/SheetButtons";
import { useFeedback } from "@/hooks/app/useFeedback";
import { useItemFeeds } from "@/hooks/item/useItemFeeds";

export function MoveItem({ route }: RouteProps<"MoveItem">): ReactNode {
  const navigation = useNavigation();
  const { toast } = useFeedback();
  const { feedIds, moveTo } = useItemFeeds(route.params.itemId);
  const [chosen, setChosen] = useState(feedIds);

  async function move() {
    if (!(await moveTo(chosen))) return;
    navigation.goBack();
    toast({ message: "Moved", outcome: "success" });
  }

  return (
    <Sheet title="Move to feeds" footer={<SheetButtons label="Move" onPress={move} />}>
      <FeedPicker feedIds={chosen} onChange={setChosen} />
    </Sheet>
  );
}
