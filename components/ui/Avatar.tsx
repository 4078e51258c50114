import type { ReactNode } from "react";
import { Text } from "react-native";

import { initialsOf } from "@/lib/initials";

import { Icon } from "./Icon";
import { Picture } from "./Picture";

interface Props {
  /** Null for the user, who has no account and so no name. */
  name: string | null;
  path: string | null;
  size: number;
}

/** The kept avatar, or the name's initials. */
export function Avatar({ name, path, size }: Props): ReactNode {
  const fallback =
    name === null ? (
      <Icon name="person" size={size * 0.46} tone="accent" />
    ) : (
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
      fallback={fallback}
      className="bg-accentTint"
      style={{ width: size, height: size, borderRadius: size * 0.4 }}
    />
  );
}
