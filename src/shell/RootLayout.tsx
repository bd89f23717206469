import { hideAsync } from "expo-splash-screen";
import { type ReactNode, useEffect, useState } from "react";
import { watchScreenReader } from "../audio/screenReader";
import { loadFonts } from "../ui/fonts";
import { AppProviders } from "./AppProviders";
import { RootNavigator } from "./RootNavigator";
import { loadStoredState } from "./storedState";

export function RootLayout(): ReactNode {
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    void Promise.allSettled([loadStoredState(), loadFonts(), watchScreenReader()]).then(() => {
      setIsLoaded(true);
      return hideAsync();
    });
  }, []);

  if (!isLoaded) return null;

  return (
    <AppProviders>
      <RootNavigator />
    </AppProviders>
  );
}
