import { useQuery } from "@tanstack/react-query";

import { useServices } from "@/hooks/app/useServices";
import type { LocalFile, LocalFileDetails } from "@/services/seams";

/** Read only for a card that is shown. Undefined until then, and for a file that has gone. */
export function useLocalDetails(file: LocalFile): LocalFileDetails | undefined {
  const { localSources } = useServices().device;
  return useQuery({
    queryKey: ["local details", file.uri],
    queryFn: () => localSources.readDetails(file),
    throwOnError: false,
  }).data;
}
