import { act, render, screen, waitFor } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { saveAccount } from "../src/api/account";
import type { Profile } from "../src/api/types";
import { buildProfile } from "./factories";
import { mockEndpoint, respondWithJson } from "./mockServer";

/** Starts the whole app at `path` with whatever the fake device has stored. */
export async function renderApp(path = "/"): Promise<void> {
  render(<ExpoRoot context={getMockContext("./app")} location={path} />);
  await waitFor(() => expect(screen.queryAllByRole("button")).not.toHaveLength(0));
  await act(async () => {});
}

export async function renderSignedInApp(path = "/", profileOverrides: Partial<Profile> = {}): Promise<void> {
  const profile = buildProfile(profileOverrides);
  await saveAccount("test-token", profile);
  mockEndpoint("get", "/profile", respondWithJson(profile));
  await renderApp(path);
}
