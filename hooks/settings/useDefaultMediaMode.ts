import { useAttempt } from "@/hooks/app/useAttempt";
import { useServices } from "@/hooks/app/useServices";
import type { MediaMode } from "@/lib/item";
import { changeSettings } from "@/services/library/settings";

import { useSettings } from "./useSettings";

export function useDefaultMediaMode(): [MediaMode, (mode: MediaMode) => void] {
  const { library } = useServices();
  const attempt = useAttempt();
  const choose = (defaultMediaMode: MediaMode) =>
    attempt("Couldn't save the setting", () => changeSettings(library, { defaultMediaMode }));
  return [useSettings().defaultMediaMode, choose];
}
