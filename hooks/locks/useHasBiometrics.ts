import { useQuery } from "@tanstack/react-query";

import { useAppPhase } from "@/hooks/app/useAppPhase";
import { useServices } from "@/hooks/app/useServices";

/** Undefined until known. It is asked again when the user comes back from the system's settings. */
export function useHasBiometrics(): boolean | undefined {
  const { biometrics } = useServices().device;
  return useQuery({
    queryKey: ["biometrics", useAppPhase()],
    queryFn: async () => (await biometrics.enrolled()) === "biometrics",
  }).data;
}
