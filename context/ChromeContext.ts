import { createContext, type RefObject } from "react";
import type { View } from "react-native";

/** The height of the header that floats over a screen's content. */
export const HeaderHeightContext = createContext(0);

/** The content that a frosted bar blurs. Android has to be told. */
export const BlurTargetContext = createContext<RefObject<View | null> | undefined>(undefined);

/** True under another screen, a sheet or a dialog, where a keyboard's focus must not go. */
export const IsCoveredContext = createContext(false);
