import type { AppPhase } from "@/services/seams";

import { useServices } from "./useServices";
import { useWatched } from "./useWatched";

export function useAppPhase(): AppPhase {
  return useWatched(useServices().device.phase);
}
