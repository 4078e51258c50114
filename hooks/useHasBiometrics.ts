import { useQuery } from "@tanstack/react-query";

import { useAppPhase } from "./useAppPhase";
import { useServices } from "./useServices";

/** Undefined until known. It is asked again when the user comes back from the system's settings. */
export function useHasBiometrics(): boolean | undefined {
  const { biometrics } = useServices().device;
  return useQuery({
    queryKey: ["biometrics", useAppPhase()],
    queryFn: async () => (await biometrics.enrolled()) === "biometrics",
  }).data;
}
