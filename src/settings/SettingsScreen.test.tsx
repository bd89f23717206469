import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { HttpResponse } from "msw";
import { buildProfile } from "../../test/factories";
import { buildVoice, fakeDevice, fakeServices } from "../../test/fakeDevice";
import { pressButton, selectOption } from "../../test/interactions";
import { mockEndpoint, respondWithJson, respondWithNetworkError, respondWithNoContent } from "../../test/mockServer";
import { renderSignedInApp } from "../../test/renderApp";
import { buildRoom } from "../../test/roomFactories";
import { getTranslator } from "../i18n/i18n";
import { enqueueMessage } from "../rooms/sync/outbox";

let profileRequests;

beforeEach(() => {
  profileRequests = mockEndpoint("patch", "/profile", (changes) => HttpResponse.json(buildProfile(changes)));
});

it("saves a new name", async () => {
  await renderSignedInApp("/settings");
  await pressButton(/Sanne/);

  fireEvent.changeText(screen.getByDisplayValue("Sanne"), "Sanne de Vries");
  await pressButton("Save");

  expect(await screen.findByRole("button", { name: /Sanne de Vries/ })).toBeOnTheScreen();
});

it("switches the interface to the new home language", async () => {
  await renderSignedInApp("/settings");

  selectOption("Home language", "nl");

  expect(await screen.findByLabelText(`${getTranslator("nl")("settings.homeLanguage")}: Nederlands`)).toBeOnTheScreen();
});

it("previews a chosen voice", async () => {
  fakeDevice.voices = [buildVoice("en-US", "samantha"), buildVoice("en-GB", "daniel")];
  await renderSignedInApp("/settings", { voiceId: "samantha" });
  await screen.findByLabelText("Voice: Voice 1");

  selectOption("Voice", "daniel");

  await waitFor(() =>
    expect(fakeServices.speech.speak).toHaveBeenCalledWith(
      expect.any(String),
      expect.objectContaining({ voice: "daniel" }),
    ),
  );
});

it("adjusts the speech rate with a screen reader's swipe", async () => {
  await renderSignedInApp("/settings");

  fireEvent(screen.getByRole("slider"), "accessibilityAction", { nativeEvent: { actionName: "increment" } });

  await waitFor(() => expect(profileRequests).toEqual([{ speechRate: 1.25 }]));
});

it.each([
  ["Slower", 0.5],
  ["Faster", 2],
])("disables %s at a rate of %d", async (name, speechRate) => {
  await renderSignedInApp("/settings", { speechRate });

  expect(screen.getByRole("button", { name })).toBeDisabled();
});

it("removes hints when they are turned off", async () => {
  await renderSignedInApp("/settings");
  expect(screen.queryAllByHintText(/./)).not.toHaveLength(0);

  fireEvent.press(screen.getByRole("switch", { name: "Screen-reader hints" }));

  expect(screen.queryAllByHintText(/./)).toHaveLength(0);
});

it("applies the appearance to the system's own controls", async () => {
  await renderSignedInApp("/settings");

  selectOption("Appearance", "dark");

  expect(fakeServices.system.setAppearance).toHaveBeenLastCalledWith("dark");
});

it("revokes the token on sign-out", async () => {
  const requests = mockEndpoint("post", "/auth/sign-out", respondWithNoContent());
  await renderSignedInApp("/settings");

  await pressButton("Sign out");

  await screen.findByRole("button", { name: "Send me a code" });
  expect(requests).toHaveLength(1);
});

it("signs out while offline", async () => {
  mockEndpoint("post", "/auth/sign-out", respondWithNetworkError());
  await renderSignedInApp("/settings");

  await pressButton("Sign out");

  await screen.findByRole("button", { name: "Send me a code" });
  expect(fakeDevice.secrets.size).toBe(0);
});

it("warns before signing out with an unsent message", async () => {
  await renderSignedInApp("/settings");
  act(() => void enqueueMessage(buildRoom().id, "See you at six"));

  await pressButton("Sign out");

  expect(screen.getByText(/1 message hasn’t been sent/)).toBeOnTheScreen();
});

it("counts the rooms that deleting the account deletes", async () => {
  const rooms = [buildRoom({ ownerId: buildProfile().id }), buildRoom({ id: "room-work", ownerId: "user-minh" })];
  mockEndpoint("get", "/rooms", respondWithJson(rooms));
  await renderSignedInApp("/settings");

  await pressButton("Delete account");

  expect(await screen.findByText(/The 1 room you own/)).toBeOnTheScreen();
});

it("returns to sign-in after deleting the account", async () => {
  mockEndpoint("delete", "/profile", respondWithNoContent());
  await renderSignedInApp("/settings");
  await pressButton("Delete account");

  await pressButton("Delete my account");

  expect(await screen.findByRole("button", { name: "Send me a code" })).toBeOnTheScreen();
});

it("stays signed in when the deletion fails", async () => {
  mockEndpoint("delete", "/profile", respondWithNetworkError());
  await renderSignedInApp("/settings");
  await pressButton("Delete account");

  await pressButton("Delete my account");

  await screen.findByText("You are offline");
  expect(fakeDevice.secrets.size).toBe(1);
});
