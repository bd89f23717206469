import { onlineManager } from "@tanstack/react-query";
import { buildProfile } from "../../../test/factories";
import { FakeRoomServer, refuseSendWith } from "../../../test/fakeRoomServer";
import { fakeSocketServer } from "../../../test/fakeSocket";
import { ROOM_ID } from "../../../test/roomFactories";
import { clearAccount, saveAccount } from "../../api/account";
import { REQUEST_TIMEOUT_MS } from "../../api/limits";
import { startRoomSync } from "./connection";
import { enqueueMessage, useOutbox } from "./outbox";

let server;
let stopRoomSync;

beforeEach(async () => {
  await saveAccount("test-token", buildProfile());
  jest.useFakeTimers();
  server = new FakeRoomServer();
  stopRoomSync = startRoomSync();
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => stopRoomSync());

function advancePastAllAttempts() {
  return jest.advanceTimersByTimeAsync(10 * REQUEST_TIMEOUT_MS);
}

function getStatuses() {
  return useOutbox.getState().entries.map((entry) => entry.status);
}

it("keeps the order when the first message needs a retry", async () => {
  jest.spyOn(server, "handleSend").mockImplementationOnce(refuseSendWith("service_unavailable"));

  ["1", "2", "3"].forEach((text) => enqueueMessage(ROOM_ID, text));
  await advancePastAllAttempts();

  expect(server.messages.map((message) => message.text)).toEqual(["1", "2", "3"]);
});

it("yields one message when the ack is lost", async () => {
  jest.spyOn(server, "handleSend").mockImplementationOnce((event) => server.storeSentMessage(event));

  enqueueMessage(ROOM_ID, "Hello");
  await advancePastAllAttempts();

  expect(server.messages).toHaveLength(1);
  expect(getStatuses()).toEqual([]);
});

it("marks the message failed after the third attempt", async () => {
  server.handleSend = refuseSendWith("rate_limited");

  enqueueMessage(ROOM_ID, "Hello");
  await advancePastAllAttempts();

  expect(server.sendEvents).toHaveLength(3);
  expect(getStatuses()).toEqual(["failed"]);
});

it("marks the message failed when the device is online and the server unreachable", async () => {
  fakeSocketServer.handleEvent = null;

  enqueueMessage(ROOM_ID, "Hello");
  await advancePastAllAttempts();

  expect(getStatuses()).toEqual(["failed"]);
});

it("does not repeat an invalid message, and sends the next one", async () => {
  jest.spyOn(server, "handleSend").mockImplementationOnce(refuseSendWith("invalid_request"));

  ["\0", "Hello"].forEach((text) => enqueueMessage(ROOM_ID, text));
  await advancePastAllAttempts();

  expect(server.sendEvents.map((event) => event.text)).toEqual(["\0", "Hello"]);
});

it("counts no attempt while the device is offline", async () => {
  server.handleSend = () => {};
  enqueueMessage(ROOM_ID, "Hello");

  onlineManager.setOnline(false);
  await advancePastAllAttempts();

  expect(useOutbox.getState().entries).toMatchObject([{ status: "pending", attemptCount: 0 }]);
});

it("is emptied on sign-out", async () => {
  server.handleSend = () => {};
  enqueueMessage(ROOM_ID, "Hello");

  await clearAccount();
  await advancePastAllAttempts();

  expect(getStatuses()).toEqual([]);
});
