import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { type ComponentType, Fragment, type PropsWithChildren, type ReactNode } from "react";
import { watchConnectivity } from "../api/connectivity";
import { type Services, setServices } from "../services/services";
import { watchStoredState } from "./storedState";

export function startApp(services: Services, Wrapper: ComponentType<PropsWithChildren> = Fragment): void {
  setServices(services);
  watchConnectivity();
  watchStoredState();
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <Wrapper>
      <App />
    </Wrapper>
  ));
}

function App(): ReactNode {
  return <ExpoRoot context={require.context("../../app")} />;
}
