import type { Platform } from "./platform";

export const platforms: Platform[] = [];
