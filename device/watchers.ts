import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState, type AppStateStatus } from "react-native";

import { createWatched, type Watched } from "@/lib/watched";
import type { AppPhase } from "@/services/seams";

/** Counts as online unless the system says otherwise. */
export function watchOnline(): Watched<boolean> {
  const online = createWatched(true);
  const follow = ({ isConnected }: NetworkState) => online.set(isConnected ?? true);
  getNetworkStateAsync().then(follow, () => {});
  addNetworkStateListener(follow);
  return online;
}

function toPhase(status: AppStateStatus): AppPhase {
  return status === "inactive" || status === "background" ? status : "active";
}

export function watchPhase(): Watched<AppPhase> {
  const phase = createWatched(toPhase(AppState.currentState));
  AppState.addEventListener("change", (status) => phase.set(toPhase(status)));
  return phase;
}
