import { queryOptions } from "@tanstack/react-query";
import { getProfile } from "../../api/account";
import { sendRequest } from "../../api/client";
import { PERSISTED_QUERY_OPTIONS, queryClient } from "../../api/queryClient";
import type { Message, Room } from "../types";
import { deleteFormerRoomData } from "./formerRooms";
import { sendReadPosition } from "./messageRequests";
import { applyMessageToRoom, applyReadPosition, sortRooms } from "./roomList";
import { getTimeline, reconcileTimeline } from "./timelineCache";

export const ROOMS_QUERY_OPTIONS = queryOptions({
  ...PERSISTED_QUERY_OPTIONS,
  queryKey: ["rooms"],
  queryFn: async ({ signal }) => {
    const rooms = await sendRequest<Room[]>({ url: "/rooms", signal });
    deleteFormerRoomData((roomId) => rooms.every((room) => room.id !== roomId));
    rooms.forEach(reconcileTimeline);
    return Promise.all(rooms.map(syncReadPosition));
  },
});

const { queryKey } = ROOMS_QUERY_OPTIONS;

export function getCachedRooms(): Room[] | undefined {
  return queryClient.getQueryData(queryKey);
}

export function getCachedRoom(roomId: string): Room | undefined {
  return getCachedRooms()?.find((room) => room.id === roomId);
}

export function refetchRooms(): void {
  void queryClient.refetchQueries({ queryKey });
}

function storeRooms(rooms: Room[]): void {
  const previousRooms = getCachedRooms();
  queryClient.setQueryData(queryKey, sortRooms(rooms));
  // A request that began before this change would bring the old list back, so it is restarted.
  if (getCachedRooms() !== previousRooms && queryClient.isFetching({ queryKey })) refetchRooms();
}

export function storeRoom(room: Room): void {
  const otherRooms = getCachedRooms()?.filter(({ id }) => id !== room.id) ?? [];
  storeRooms([room, ...otherRooms]);
}

/** Stores a response unless a newer message or the user's removal overtook it. */
export function updateRoom(room: Room): void {
  const cachedRoom = getCachedRoom(room.id);
  if (cachedRoom && cachedRoom.lastSequence <= room.lastSequence) storeRoom(room);
  else refetchRooms();
}

export function removeRoom(roomId: string): void {
  const remainingRooms = getCachedRooms()?.filter((room) => room.id !== roomId);
  if (remainingRooms) storeRooms(remainingRooms);
  deleteFormerRoomData((id) => id === roomId);
}

export function addMessageToRoomList(message: Message): void {
  const room = getCachedRoom(message.roomId);
  if (room && message.sequence <= room.lastSequence + 1) storeRoom(applyMessageToRoom(room, message, getProfile()));
  else refetchRooms();
}

export function storeReadPosition({ roomId, sequence }: Message): void {
  const room = getCachedRoom(roomId);
  if (room) storeRoom(applyReadPosition(room, sequence, getTimeline(roomId)?.messages ?? [], getProfile()));
}

/** Sends the cached read position if it is ahead of `serverRoom`. If that fails, the messages are unread again. */
async function syncReadPosition(serverRoom: Room): Promise<Room> {
  const lastReadSequence = getCachedRoom(serverRoom.id)?.lastReadSequence ?? 0;
  if (lastReadSequence <= serverRoom.lastReadSequence) return serverRoom;

  const message = getTimeline(serverRoom.id)?.messages.find(({ sequence }) => sequence === lastReadSequence);
  return message ? sendReadPosition(message).catch(() => serverRoom) : serverRoom;
}
