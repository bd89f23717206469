import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { AppState } from "react-native";

/** Calls the memoised `onExit` when the screen loses focus or unmounts, and when the app goes to the background. */
export function useOnScreenExit(onExit: () => void): void {
  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener("change", (appState) => {
        if (appState === "background") onExit();
      });
      return () => {
        subscription.remove();
        onExit();
      };
    }, [onExit]),
  );
}
