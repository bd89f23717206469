import { onlineManager } from "@tanstack/react-query";
import { buildProfile } from "../../test/factories";
import { FakeRoomServer, refuseSendWith } from "../../test/fakeRoomServer";
import { mockEndpoint, respondWithJson, respondWithNetworkError } from "../../test/mockServer";
import { buildMessage, buildMessages, FROM_SANNE, PENDING_TRANSLATION, ROOM_ID } from "../../test/roomFactories";
import { saveAccount } from "../api/account";
import { listRooms, markRead, sendMessage } from "./api";
import { getRecentMessages, getUnreadMessages } from "./spokenMessages";
import { startRoomSync } from "./sync/connection";

let server;
let stopRoomSync;

beforeEach(async () => {
  await saveAccount("test-token", buildProfile());
  server = new FakeRoomServer();
  await listRooms();
  stopRoomSync = startRoomSync();
});

afterEach(() => stopRoomSync());

function disconnectNetwork() {
  onlineManager.setOnline(false);
  mockEndpoint("get", "/*", respondWithNetworkError());
  mockEndpoint("post", "/*", respondWithNetworkError());
}

it("lists the cached rooms while offline", async () => {
  disconnectNetwork();

  await expect(listRooms()).resolves.toMatchObject([{ name: "Family" }]);
});

it("reports a confirmed message as sent", async () => {
  await expect(sendMessage(ROOM_ID, "Hello")).resolves.toBe("sent");
});

it("reports a message as pending while offline", async () => {
  disconnectNetwork();

  await expect(sendMessage(ROOM_ID, "Hello")).resolves.toBe("pending");
});

it("rejects a removed member's message", async () => {
  server.handleSend = refuseSendWith("not_a_member");

  await expect(sendMessage(ROOM_ID, "Hello")).rejects.toMatchObject({ code: "not_a_member" });
});

it("returns only the other members' unread messages, translated and with their note", async () => {
  server.messages = [buildMessage(1), buildMessage(2, FROM_SANNE), buildMessage(3, { idiomNote: "A saying." })];
  server.lastReadSequence = 1;

  const messages = await getUnreadMessages(ROOM_ID);

  expect(messages).toMatchObject([{ content: { text: "Message 3", language: "en", idiomNote: "A saying." } }]);
});

it("waits for a pending translation", async () => {
  server.addMessage(PENDING_TRANSLATION);
  mockEndpoint("post", "/messages/lookup", respondWithJson([buildMessage(1)]));

  await expect(getUnreadMessages(ROOM_ID)).resolves.toMatchObject([{ content: { text: "Message 1" } }]);
});

it("returns cached unread messages while offline", async () => {
  server.addMessage();
  await getRecentMessages(ROOM_ID, 1);

  disconnectNetwork();

  await expect(getUnreadMessages(ROOM_ID)).resolves.toMatchObject([{ content: { text: "Message 1" } }]);
});

describe("reading offline", () => {
  async function markSecondOfThreeOffline() {
    server.messages = buildMessages(3);
    await Promise.all([listRooms(), getRecentMessages(ROOM_ID, 1)]);
    disconnectNetwork();
    await markRead(buildMessage(2));
  }

  it("lowers the unread count", async () => {
    await markSecondOfThreeOffline();

    await expect(listRooms()).resolves.toMatchObject([{ unreadCount: 1 }]);
  });

  it("reaches the server with the next room list", async () => {
    await markSecondOfThreeOffline();
    const reachableServer = new FakeRoomServer(server.messages);

    await listRooms();

    expect(reachableServer.lastReadSequence).toBe(2);
  });

  it("marks nothing when an earlier unread message is not cached", async () => {
    server.pageSize = 2;

    await markSecondOfThreeOffline();

    await expect(listRooms()).resolves.toMatchObject([{ unreadCount: 3 }]);
  });
});
