/** What the screens and Audio mode do with rooms. See also spokenMessages.ts, invite/joinCodes.ts and invite/pendingInvite.ts. */
import { onlineManager } from "@tanstack/react-query";
import { sendRequest } from "../api/client";
import { ApiError, isTransientError } from "../api/errors";
import { queryClient } from "../api/queryClient";
import { waitForTimeout } from "../audio/waitForTimeout";
import { fallBackToCache } from "./sync/fallBackToCache";
import { sendReadPosition } from "./sync/messageRequests";
import { enqueueMessage, type OutboxEntry, useOutbox } from "./sync/outbox";
import {
  getCachedRoom,
  getCachedRooms,
  ROOMS_QUERY_OPTIONS,
  storeReadPosition,
  storeRoom,
  updateRoom,
} from "./sync/roomListCache";
import type { Message, Room } from "./types";

const DELIVERY_TIMEOUT_MS = 5000;

/** Returns the user's rooms, most recently active first. While offline they come from the cache. */
export function listRooms(): Promise<Room[]> {
  return queryClient.fetchQuery(ROOMS_QUERY_OPTIONS).catch((error) => fallBackToCache(error, getCachedRooms()));
}

export async function createRoom(name: string): Promise<Room> {
  const room = await sendRequest<Room>({ method: "POST", url: "/rooms", data: { name } });
  storeRoom(room);
  return room;
}

export async function joinRoom(joinCode: string): Promise<Room> {
  const room = await sendRequest<Room>({ method: "POST", url: "/rooms/join", data: { joinCode } });
  storeRoom(room);
  return room;
}

/** Marks the message and all earlier ones in its room as read. Offline, the next room list refresh tells the server. */
export async function markRead(message: Message): Promise<void> {
  try {
    updateRoom(await sendReadPosition(message));
  } catch (error) {
    if (!isTransientError(error)) throw error;
    storeReadPosition(message);
  }
}

/** Queues a message and waits briefly for the server. A "pending" message is sent later; a refusal is an `ApiError`. */
export async function sendMessage(roomId: string, text: string): Promise<"sent" | "pending"> {
  const clientId = enqueueMessage(roomId, text);
  if (onlineManager.isOnline()) await waitForDelivery(clientId);

  const entry = findEntry(clientId);
  if (entry?.status === "failed") throw new ApiError(entry.errorCode, `clientId=${clientId} was not sent`);
  if (!getCachedRoom(roomId)) throw new ApiError("not_a_member", `roomId=${roomId} is not in the room list`);
  return entry ? "pending" : "sent";
}

function findEntry(clientId: string): OutboxEntry | undefined {
  return useOutbox.getState().entries.find((entry) => entry.clientId === clientId);
}

async function waitForDelivery(clientId: string): Promise<void> {
  const controller = new AbortController();
  const unsubscribe = useOutbox.subscribe(() => {
    if (findEntry(clientId)?.status !== "pending") controller.abort();
  });
  await waitForTimeout(DELIVERY_TIMEOUT_MS, controller.signal);
  unsubscribe();
}
