import { createContext, type RefObject } from "react";
import type { View } from "react-native";

/** The height of the header that floats over a screen's content. */
export const HeaderHeightContext = createContext(0);

/** The content that a frosted bar blurs. Android has to be told. */
export const BlurTargetContext = createContext<RefObject<View | null> | undefined>(undefined);
