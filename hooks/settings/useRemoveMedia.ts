import { useAttempt } from "@/hooks/app/useAttempt";
import { useFeedback } from "@/hooks/app/useFeedback";
import { useServices } from "@/hooks/app/useServices";

import { useSettings } from "./useSettings";

const loadRemoval = () => import("@/services/storage/removeMedia");

/** Asks, then takes a save's photos and videos away. */
export function useRemoveMedia(): (itemId: string) => Promise<void> {
  const { device, library } = useServices();
  const { syncEnabled } = useSettings();
  const { ask, toast } = useFeedback();
  const attempt = useAttempt();

  return async (itemId) => {
    const where = syncEnabled ? "on all your synced devices" : "from this device";
    const isConfirmed = await ask({
      icon: "images-outline",
      title: "Remove media?",
      message: `The text and a thumbnail stay. Its other files are deleted ${where}. If the original is gone, they can't be fetched again.`,
      confirmLabel: "Remove media, keep text",
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const isRemoved = await attempt("Couldn't remove the media", async () => {
      const { removeMedia } = await loadRemoval();
      await removeMedia(library, device.images, itemId);
    });
    if (isRemoved) toast({ message: "Media removed", outcome: "success" });
  };
}
