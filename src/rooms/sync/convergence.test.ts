import { onlineManager } from "@tanstack/react-query";
import { waitFor } from "@testing-library/react-native";
import { array, assert, asyncProperty, constantFrom, nat, tuple } from "fast-check";
import { buildProfile } from "../../../test/factories";
import { FakeRoomServer } from "../../../test/fakeRoomServer";
import { findOpenSocket, pushServerEvent } from "../../../test/fakeSocket";
import { buildMessage, PENDING_TRANSLATION, ROOM_ID } from "../../../test/roomFactories";
import { clearAccount, saveAccount } from "../../api/account";
import { queryClient } from "../../api/queryClient";
import { waitForTimeout } from "../../audio/waitForTimeout";
import { listRooms } from "../api";
import { startRoomSync } from "./connection";
import { enqueueMessage, useOutbox } from "./outbox";
import { getCachedRooms } from "./roomListCache";
import { getTimeline, getTimelineQueryOptions, loadOlderPage } from "./timelineCache";

/** `events` holds every event that the server has produced. One is delivered any number of times, in any order. */
const STEPS = {
  addMessage: (server, events) => events.push({ type: "message", message: server.addMessage(PENDING_TRANSLATION) }),
  finishTranslation: (server, events, randomIndex) => {
    const pendingMessages = server.messages.filter((message) => message.translationStatus === "pending");
    if (pendingMessages.length === 0) return;
    const message = buildMessage(pendingMessages[randomIndex % pendingMessages.length].sequence);
    server.messages[message.sequence - 1] = message;
    events.push({ type: "message", message });
  },
  deliverEvent: (_, events, randomIndex) => events.length > 0 && pushServerEvent(events[randomIndex % events.length]),
  deliverNewestEvent: (_, events) => events.length > 0 && pushServerEvent(events.at(-1)),
  sendOwnMessage: () => enqueueMessage(ROOM_ID, "Hello"),
  toggleNetwork: () => onlineManager.setOnline(!onlineManager.isOnline()),
};

const stepsArbitrary = array(tuple(constantFrom(...Object.keys(STEPS)), nat()), { maxLength: 60, size: "max" });

async function openRoom() {
  await saveAccount("test-token", buildProfile());
  await listRooms();
  await queryClient.fetchQuery(getTimelineQueryOptions(ROOM_ID));
  return startRoomSync();
}

async function waitUntilIdle() {
  await waitFor(
    () => {
      expect(findOpenSocket()).toBeDefined();
      expect(useOutbox.getState().entries).toEqual([]);
      expect(queryClient.isFetching()).toBe(0);
    },
    { interval: 5 },
  );
}

it("ends equal to the server one heartbeat after any mix of lost, repeated and reordered events and reconnects", async () => {
  const property = asyncProperty(stepsArbitrary, async (steps) => {
    const server = Object.assign(new FakeRoomServer(), { pageSize: 3 });
    const events = [];
    const stopRoomSync = await openRoom();

    try {
      for (const [stepName, randomIndex] of steps) {
        STEPS[stepName](server, events, randomIndex);
        await waitForTimeout(0);
      }
      onlineManager.setOnline(true);
      await waitUntilIdle();
      server.answerHeartbeat();
      await waitUntilIdle();
      while (getTimeline(ROOM_ID).firstSequence > 1) await loadOlderPage(ROOM_ID);

      expect(getTimeline(ROOM_ID).messages).toEqual(server.messages);
      expect(getCachedRooms()).toEqual(server.listRooms());
    } finally {
      stopRoomSync();
      await clearAccount();
    }
  });

  await assert(property, { seed: 3, numRuns: 40 });
});
