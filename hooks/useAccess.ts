import type { Access } from "@/db/visibility";

import { useServices } from "./useServices";
import { useWatched } from "./useWatched";

export function useAccess(): Access {
  return useWatched(useServices().lock.access);
}
