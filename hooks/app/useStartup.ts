import type { Store } from "@reduxjs/toolkit";
import { useEffect, useState } from "react";

import type { Device } from "@/services/seams";
import { type Services, startServices } from "@/services/services";
import { type AppState, loadStore } from "@/store/store";

type Startup =
  | { state: "starting" }
  | { state: "ready"; services: Services; store: Store<AppState> }
  | { state: "failed"; error: unknown; retry: () => void };

/** Opens the library and starts the services. A failure changes nothing, and can be retried. */
export function useStartup(device: Device): Startup {
  const [startup, setStartup] = useState<Startup>({ state: "starting" });
  const [tries, setTries] = useState(1);

  useEffect(() => {
    async function start(): Promise<Services> {
      const store = await loadStore(device.preferenceStorage);
      const services = await startServices(device);
      setStartup({ state: "ready", services, store });
      return services;
    }
    const retry = () => setTries(tries + 1);
    const started = start().catch((error) => setStartup({ state: "failed", error, retry }));
    return () => void started.then((services) => services?.stop());
  }, [device, tries]);

  return startup;
}
