import { focusManager, onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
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

// `isInternetReachable` is ignored, because a company's server can be on a network without internet access.
function applyNetworkState({ isConnected }: NetworkState): void {
  onlineManager.setOnline(isConnected !== false);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
