import { useServices } from "@/hooks/app/useServices";

/** Turns a stored path into the address that a view loads. */
export function useFileUri(): (path: string) => string {
  return useServices().device.files.uri;
}
