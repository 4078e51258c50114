import { useServices } from "@/hooks/app/useServices";
import { Refusal } from "@/lib/Refusal";
import type { OutsideFolder } from "@/services/seams";

/** Opens the system's folder picker. Resolves null if the user backs out. */
export function useChooseFolder(): () => Promise<{ folder: OutsideFolder; name: string } | null> {
  const { device, lock } = useServices();

  return async () => {
    const place = await lock.duringErrand(() => device.pickers.pickFolder());
    if (!place) return null;
    const folder = await device.outsideFolders.openChosen(place.bookmark);
    if (!folder) throw new Refusal("Folder unavailable, pick again");
    return { folder, name: place.name };
  };
}
