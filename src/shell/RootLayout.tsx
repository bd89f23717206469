import { hideAsync } from "expo-splash-screen";
import { type ReactNode, useEffect, useState } from "react";
import { watchScreenReader } from "../audio/screenReader";
import { loadFonts } from "../ui/fonts";
import { AppProviders } from "./AppProviders";
import { RootNavigator } from "./RootNavigator";
import { StartupErrorScreen } from "./StartupErrorScreen";
import { loadStoredState } from "./storedState";

export function RootLayout(): ReactNode {
  const [status, setStatus] = useState<"loading" | "loaded" | "failed">("loading");

  useEffect(() => {
    void Promise.allSettled([loadStoredState(), loadFonts(), watchScreenReader()]).then(([storedStateResult]) => {
      setStatus(storedStateResult.status === "fulfilled" ? "loaded" : "failed");
      return hideAsync();
    });
  }, []);

  if (status === "loading") return null;

  return (
    <AppProviders>
      {status === "loaded" ? <RootNavigator /> : <StartupErrorScreen onRecovered={() => setStatus("loaded")} />}
    </AppProviders>
  );
}
