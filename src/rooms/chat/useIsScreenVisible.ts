import { focusManager } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useSyncExternalStore } from "react";

/** Whether the screen is on top of the stack and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  return useIsFocused() && isInForeground;
}
