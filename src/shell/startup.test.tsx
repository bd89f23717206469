import { screen, waitFor } from "@testing-library/react-native";
import { buildProfile } from "../../test/factories";
import { fakeDevice, fakeServices } from "../../test/fakeDevice";
import { pressButton } from "../../test/interactions";
import { mockEndpoint, respondWithError, respondWithNetworkError } from "../../test/mockServer";
import { renderApp, renderSignedInApp } from "../../test/renderApp";
import { clearAccount, saveAccount } from "../api/account";
import { queryClient } from "../api/queryClient";
import { useLanguagePairs } from "../translation/languagePairs";

it("stays signed in when it starts offline", async () => {
  await saveAccount("token", buildProfile());
  const requests = mockEndpoint("get", "/profile", respondWithNetworkError());

  await renderApp();
  await waitFor(() => expect(requests).toHaveLength(1));

  expect(screen.getByRole("button", { name: "Conversation" })).toBeOnTheScreen();
});

it("signs out when the token was revoked", async () => {
  await saveAccount("token", buildProfile());
  mockEndpoint("get", "/profile", respondWithError("not_authenticated", 401));

  await renderApp("/voice");

  expect(await screen.findByRole("button", { name: "Send me a code" })).toBeOnTheScreen();
});

it("discards a token that the keychain kept through a reinstall", async () => {
  fakeDevice.secrets.set("tolka.token", "stale-token");

  await renderApp();

  expect(fakeDevice.secrets.size).toBe(0);
});

describe("when the keychain cannot be read", () => {
  beforeEach(async () => {
    fakeServices.tokenStorage.getItemAsync.mockRejectedValueOnce(new Error("User interaction is not allowed"));
    fakeDevice.files.set("history/1.json", "private");
    await renderSignedInApp();
  });

  it("opens the account with its data on Retry", async () => {
    await pressButton("Retry");

    await screen.findByRole("button", { name: "Conversation" });
    expect(fakeDevice.files.size).toBe(1);
  });

  it("lets the user sign out", async () => {
    await pressButton("Sign out");

    expect(await screen.findByRole("button", { name: "Send me a code" })).toBeOnTheScreen();
  });
});

it("deletes the account's data on sign-out", async () => {
  await saveAccount("token", buildProfile());
  queryClient.setQueryData(["sessions"], ["private"]);
  useLanguagePairs.setState({ voice: { source: "en", target: "de" } });
  fakeDevice.files.set("history/1.json", "private");

  await clearAccount();

  expect(queryClient.getQueryData(["sessions"])).toBeUndefined();
  expect(useLanguagePairs.getState()).toEqual({});
  expect(fakeDevice.files.size).toBe(0);
});
