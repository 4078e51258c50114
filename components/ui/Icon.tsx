import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";

import { useAppearance } from "@/hooks/ui/useAppearance";

import type { Tone } from "./Text";

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only. The control around it carries the label. */
export function Icon({ name, size = 20, tone = "muted" }: Props): ReactNode {
  const { palette } = useAppearance();
  return <Ionicons name={name} size={size} color={palette[tone]} aria-hidden />;
}
