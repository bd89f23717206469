import { AppState, type AppStateStatus } from "react-native";

afterEach(() => {
  AppState.currentState = "active";
});

export function changeAppState(appState: AppStateStatus): void {
  AppState.currentState = appState;
  for (const [eventName, listener] of jest.mocked(AppState).addEventListener.mock.calls) {
    if (eventName === "change") listener(appState);
  }
}
