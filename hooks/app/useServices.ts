import { ServicesContext } from "@/context/ServicesContext";
import type { Services } from "@/services/services";

import { useProvided } from "./useProvided";

export function useServices(): Services {
  return useProvided(ServicesContext);
}
