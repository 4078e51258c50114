import type Ionicons from "@expo/vector-icons/Ionicons";
import { createContext } from "react";

export interface ToastRequest {
  message: string;
  outcome?: "success" | "failure";
  action?: { label: string; onPress: () => void };
}

export interface DialogRequest {
  icon: keyof typeof Ionicons.glyphMap;
  title: string;
  message: string;
  /** The button that says yes. Without one, the dialog only informs. */
  confirmLabel?: string;
  isDestructive?: boolean;
}

export interface Feedback {
  toast: (request: ToastRequest) => void;
  /** Resolves true if the user confirms. */
  ask: (request: DialogRequest) => Promise<boolean>;
  /** Closes the toast and every dialog. What waited on an answer never runs. */
  dismiss: () => void;
}

export const FeedbackContext = createContext<Feedback | null>(null);
