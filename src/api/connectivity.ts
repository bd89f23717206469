import { focusManager, onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState, NetworkStateType } from "expo-network";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

/** Reports the network and foreground state to TanStack Query, which refetches when either returns. */
export function watchConnectivity(): void {
  addNetworkStateListener(applyNetworkState);
  void getNetworkStateAsync().then(applyNetworkState);

  AppState.addEventListener("change", (appState) => {
    focusManager.setFocused(appState === "active");
    // Network events can be missed while the app is suspended.
    if (appState === "active") void getNetworkStateAsync().then(applyNetworkState);
  });
}

// Android reports `isConnected: false` for any transport that it has no name for, such as USB tethering.
// `isInternetReachable` is ignored too, because a company's server can be on a network without internet access.
function applyNetworkState({ type }: NetworkState): void {
  onlineManager.setOnline(type !== NetworkStateType.NONE);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
