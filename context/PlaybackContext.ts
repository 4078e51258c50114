import { createContext, type RefObject } from "react";
import type { View } from "react-native";

import type { Playback } from "@/services/playback/playback";

export const PlaybackContext = createContext<Playback | null>(null);

/** The strip or gallery that a video can be slid out of. */
export const SlideFrameContext = createContext<RefObject<View | null> | null>(null);
