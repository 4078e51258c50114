import type { Access } from "@/db/visibility";
import { useServices } from "@/hooks/app/useServices";
import { useWatched } from "@/hooks/app/useWatched";

export function useAccess(): Access {
  return useWatched(useServices().lock.access);
}
