import { type Appearance, AppearanceContext } from "@/context/AppearanceContext";
import { useProvided } from "@/hooks/app/useProvided";

/** For props that take a colour. Everything else uses the role's class. */
export function useAppearance(): Appearance {
  return useProvided(AppearanceContext);
}
