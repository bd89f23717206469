import { onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener, NetworkStateType } from "expo-network";
import { watchConnectivity } from "./connectivity";

jest.mock("expo-network", () => ({
  ...jest.requireActual("expo-network"),
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({ type: "WIFI" }),
}));

it.each([
  [{ type: NetworkStateType.NONE, isConnected: false }, false],
  [{ type: NetworkStateType.UNKNOWN, isConnected: false }, true],
  [{ type: NetworkStateType.WIFI, isConnected: true, isInternetReachable: false }, true],
])("maps %j to isOnline=%s", (networkState, expected) => {
  watchConnectivity();
  const [emitNetworkState] = addNetworkStateListener.mock.lastCall;

  emitNetworkState(networkState);

  expect(onlineManager.isOnline()).toBe(expected);
});
