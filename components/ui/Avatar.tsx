import type { ReactNode } from "react";
import { Text } from "react-native";

import { initialsOf } from "@/lib/initials";

import { Picture } from "./Picture";

interface Props {
  name: string;
  path: string | null;
  size: number;
}

/** The kept avatar, or the name's initials. */
export function Avatar({ name, path, size }: Props): ReactNode {
  const initials = (
    <Text
      allowFontScaling={false}
      className="font-black text-accent"
      style={{ fontSize: size * 0.38, lineHeight: size / 2 }}
    >
      {initialsOf(name)}
    </Text>
  );
  return (
    <Picture
      aria-hidden
      source={path}
      fallback={initials}
      className="bg-accentTint"
      style={{ width: size, height: size, borderRadius: size * 0.4 }}
    />
  );
}
