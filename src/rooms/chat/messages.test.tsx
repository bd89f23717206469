import { dehydrate, onlineManager } from "@tanstack/react-query";
import { act, screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { buildProfile } from "../../../test/factories";
import { fakeDevice } from "../../../test/fakeDevice";
import { pushServerEvent } from "../../../test/fakeSocket";
import { mockEndpoint, respondWithJson, respondWithNetworkError } from "../../../test/mockServer";
import { renderApp } from "../../../test/renderApp";
import { performMessageAction, renderRoom, waitForRequests } from "../../../test/renderRoom";
import {
  buildMessage,
  buildMessages,
  FAILED_TRANSLATION,
  PENDING_TRANSLATION,
  ROOM_ID,
  TOMBSTONE,
} from "../../../test/roomFactories";
import { useAccount } from "../../api/account";
import { queryClient, queryPersistence } from "../../api/queryClient";
import { getTimeline } from "../sync/timelineCache";
import { PENDING_NOTICE_DELAY_MS } from "./useMessageAnnouncements";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

async function pushEvent(event) {
  act(() => pushServerEvent(event));
  await waitForRequests();
}

it("shows a message before its translation has finished", async () => {
  const server = await renderRoom([]);

  await pushEvent({ type: "message", message: server.addMessage(PENDING_TRANSLATION) });

  expect(screen.getByRole("article")).toHaveAccessibleName(/Kasia: Wiadomość 1, Translating…/);
});

it("announces a new message once, translated", async () => {
  const server = await renderRoom([]);

  await pushEvent({ type: "message", message: server.addMessage(PENDING_TRANSLATION) });
  await pushEvent({ type: "message", message: buildMessage(1) });
  await pushEvent({ type: "message", message: server.addMessage() });

  expect(fakeDevice.announcements).toEqual(["Kasia: Message 1", "Kasia: Message 2"]);
});

it("announces once that a message's translation is delayed", async () => {
  const server = await renderRoom([]);
  jest.useFakeTimers({ advanceTimers: true });
  await pushEvent({ type: "message", message: server.addMessage(PENDING_TRANSLATION) });

  await act(() => jest.advanceTimersByTimeAsync(PENDING_NOTICE_DELAY_MS));
  await act(() => jest.advanceTimersByTimeAsync(PENDING_NOTICE_DELAY_MS));

  expect(fakeDevice.announcements).toEqual(["1 new message\nTranslating…"]);
});

it("marks a message that arrives in the open room as read", async () => {
  const server = await renderRoom(buildMessages(1));

  await pushEvent({ type: "message", message: server.addMessage() });

  expect(server.lastReadSequence).toBe(2);
});

it("speaks a message, then its idiom note", async () => {
  await renderRoom([buildMessage(1, { idiomNote: "A saying." })]);

  performMessageAction("speak");

  await waitFor(() => expect(fakeDevice.spokenTexts).toEqual(["Message 1", "A saying."]));
});

it("copies the translation", async () => {
  await renderRoom(buildMessages(1));

  performMessageAction("copy");

  await screen.findByText("Copied");
  expect(setStringAsync).toHaveBeenCalledWith("Message 1");
});

it("translates a failed message again", async () => {
  await renderRoom([buildMessage(1, FAILED_TRANSLATION)]);
  mockEndpoint("post", "/messages/message-1/translate", respondWithJson(buildMessage(1)));

  performMessageAction("retryTranslation");

  expect(await screen.findByRole("article", { name: /Message 1/ })).toBeOnTheScreen();
});

it("translates the page into a new home language", async () => {
  const server = await renderRoom(buildMessages(1));
  server.messages = [buildMessage(1, { translations: { nl: "Bericht 1" } })];

  await act(async () => useAccount.setState({ profile: buildProfile({ homeLanguage: "nl" }) }));
  await waitForRequests();

  expect(screen.getByRole("article")).toHaveAccessibleName(/Bericht 1/);
});

it("drops the messages of a deleted account", async () => {
  const server = await renderRoom(buildMessages(2));
  Object.assign(server, { messages: [buildMessage(1, TOMBSTONE), buildMessage(2)], historyVersion: 1 });

  await pushEvent({ type: "room_changed", roomId: ROOM_ID });

  expect(screen.getByRole("article")).toHaveAccessibleName(/Message 2/);
});

it("drops the room's cache after a removal that happened while offline", async () => {
  const server = await renderRoom(buildMessages(1));
  act(() => onlineManager.setOnline(false));
  server.isMember = false;

  act(() => onlineManager.setOnline(true));

  expect(await screen.findByText("You are no longer a member")).toBeOnTheScreen();
  expect(getTimeline(ROOM_ID)).toBeUndefined();
});

it("opens a cached room offline a week later", async () => {
  await renderRoom(buildMessages(1));
  const clientState = dehydrate(queryClient, queryPersistence.dehydrateOptions);
  screen.unmount();
  queryClient.clear();
  const weekOldClient = { clientState, buster: "", timestamp: Date.now() - WEEK_MS };
  jest.spyOn(queryPersistence.persister, "restoreClient").mockResolvedValueOnce(weekOldClient);
  onlineManager.setOnline(false);
  mockEndpoint("get", "/*", respondWithNetworkError());

  await renderApp(`/rooms/${ROOM_ID}`);
  await waitForRequests();

  expect(screen.getByRole("article")).toHaveAccessibleName(/Message 1/);
});
