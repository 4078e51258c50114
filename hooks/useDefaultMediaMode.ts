import type { MediaMode } from "@/lib/item";
import { changeSettings } from "@/services/library/settings";

import { useAttempt } from "./useAttempt";
import { useServices } from "./useServices";
import { useSettings } from "./useSettings";

export function useDefaultMediaMode(): [MediaMode, (mode: MediaMode) => void] {
  const { library } = useServices();
  const attempt = useAttempt();
  const choose = (defaultMediaMode: MediaMode) =>
    attempt("Couldn't save the setting", () => changeSettings(library, { defaultMediaMode }));
  return [useSettings().defaultMediaMode, choose];
}
