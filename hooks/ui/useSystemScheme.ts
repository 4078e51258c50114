import { useColorScheme } from "react-native";

import type { Scheme } from "@/lib/theme/palette";

export function useSystemScheme(): Scheme {
  return useColorScheme() === "dark" ? "dark" : "light";
}
