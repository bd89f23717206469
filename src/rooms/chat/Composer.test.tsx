import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { refuseSendWith } from "../../../test/fakeRoomServer";
import { pushServerEvent } from "../../../test/fakeSocket";
import { recordSpeech } from "../../../test/interactions";
import { mockEndpoint, respondWithJson, respondWithNetworkError } from "../../../test/mockServer";
import { performMessageAction, renderRoom, waitForRequests } from "../../../test/renderRoom";
import { buildMessage, buildMessages, FROM_SANNE, ROOM_ID } from "../../../test/roomFactories";
import { getDraft } from "../sync/drafts";
import * as messageParts from "./messageParts";

function getField() {
  return screen.getByLabelText("Message");
}

async function sendText(text) {
  fireEvent.changeText(getField(), text);
  fireEvent.press(screen.getByRole("button", { name: "Send" }));
  await waitForRequests();
}

async function renderFailedMessage() {
  const server = await renderRoom([]);
  jest.spyOn(server, "handleSend").mockImplementationOnce(refuseSendWith("invalid_request"));
  await sendText("Hello");
  return server;
}

it("re-renders no message row while typing", async () => {
  const renderMessage = jest.spyOn(messageParts, "MessageContainer");
  await renderRoom([buildMessage(1), buildMessage(2, FROM_SANNE)]);
  expect(renderMessage).toHaveBeenCalled();
  renderMessage.mockClear();

  ["H", "Hi", "Hi!"].forEach((text) => fireEvent.changeText(getField(), text));
  await waitForRequests();

  expect(renderMessage).not.toHaveBeenCalled();
});

it("sends 2,000 emoji", async () => {
  const server = await renderRoom([]);

  await sendText("😀".repeat(2000));

  expect(server.messages).toHaveLength(1);
  expect(getField()).toHaveDisplayValue("");
});

it("keeps 2,001 characters in the field and explains the limit", async () => {
  await renderRoom([]);

  await sendText("a".repeat(2001));

  expect(screen.getByText("Use 1 to 2000 characters")).toBeOnTheScreen();
  expect(getField()).toHaveDisplayValue("a".repeat(2001));
});

it("offers no Send button for only spaces", async () => {
  await renderRoom([]);

  fireEvent.changeText(getField(), "  \n");

  expect(screen.queryByRole("button", { name: "Send" })).toBeNull();
});

it("sends a failed message again on Retry", async () => {
  const server = await renderFailedMessage();

  performMessageAction("retry");
  await waitForRequests();

  expect(server.messages).toMatchObject([{ text: "Hello" }]);
});

it("reports a failed message in the room list", async () => {
  await renderFailedMessage();

  act(() => router.navigate("/rooms"));
  await waitForRequests();

  expect(screen.getByRole("button", { name: /Family, A message was not sent/ })).toBeOnTheScreen();
});

it("removes a failed message on Discard", async () => {
  await renderFailedMessage();

  performMessageAction("discard");

  expect(screen.queryByRole("article")).toBeNull();
});

it("keeps the draft after leaving the screen", async () => {
  await renderRoom(buildMessages(1));
  fireEvent.changeText(getField(), "See you");

  fireEvent.press(screen.getByRole("button", { name: "Back" }));
  await screen.findByRole("button", { name: "Rooms" });
  act(() => router.navigate(`/rooms/${ROOM_ID}`));
  await waitForRequests();

  expect(getField()).toHaveDisplayValue("See you");
});

it("deletes a removed member's draft when the screen closes", async () => {
  const server = await renderRoom([]);
  fireEvent.changeText(getField(), "See you");
  server.isMember = false;
  act(() => pushServerEvent({ type: "member_removed", roomId: ROOM_ID }));

  fireEvent.press(screen.getByRole("button", { name: "Back" }));
  await waitForRequests();

  expect(getDraft(ROOM_ID)).toBe("");
});

it("appends dictation to the draft without sending it", async () => {
  const server = await renderRoom([]);
  mockEndpoint("post", "/transcriptions", respondWithJson({ text: "at six." }));
  fireEvent.changeText(getField(), "See you");

  await recordSpeech("Dictate a message");

  expect(await screen.findByDisplayValue("See you at six.")).toBeOnTheScreen();
  expect(server.sendEvents).toEqual([]);
});

it("transcribes the same clip again on Retry", async () => {
  await renderRoom([]);
  mockEndpoint("post", "/transcriptions", respondWithNetworkError());
  await recordSpeech("Dictate a message");
  const retryButton = await screen.findByRole("button", { name: "Retry" });
  mockEndpoint("post", "/transcriptions", respondWithJson({ text: "Hello" }));

  fireEvent.press(retryButton);

  expect(await screen.findByDisplayValue("Hello")).toBeOnTheScreen();
});
