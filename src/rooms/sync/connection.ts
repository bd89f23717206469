import { focusManager, onlineManager } from "@tanstack/react-query";
import { getProfile, getToken } from "../../api/account";
import { type ServerEvent, ServerSocket } from "../../api/socket";
import type { Message, RoomPosition } from "../types";
import { removeDeliveredEntries } from "./outbox";
import { startOutboxSender } from "./outboxSender";
import { isRoomListCurrent } from "./roomList";
import { addMessageToRoomList, getCachedRooms, refetchRooms, removeRoom } from "./roomListCache";
import { refetchMembers } from "./roomQueries";
import { addMessageToTimeline, reconcileTimeline } from "./timelineCache";

/** Keeps a socket open and the outbox sending while the device is online. Returns the function that stops both. */
export function startRoomSync(): () => void {
  let closeConnection = openConnection();

  function restartConnection(): void {
    closeConnection?.();
    closeConnection = openConnection();
  }

  const unsubscribeFromNetwork = onlineManager.subscribe(restartConnection);
  // The socket of a suspended app can be dead and still report that it is open.
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => isFocused && restartConnection());

  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromFocus();
    closeConnection?.();
  };
}

/** Returns the function that closes the connection, or null while offline or signed out. */
function openConnection(): (() => void) | null {
  const token = getToken();
  if (!token || !onlineManager.isOnline()) return null;

  const socket = new ServerSocket(token, { onOpen: refetchRoomsAndMembers, onEvent: handleServerEvent });
  const stopOutboxSender = startOutboxSender(socket);
  return () => {
    stopOutboxSender();
    socket.close();
  };
}

function handleServerEvent(event: ServerEvent): void {
  switch (event.type) {
    case "ack":
    case "message":
      return handleMessage(event.message);
    case "heartbeat_ack":
      return handleHeartbeat(event.rooms);
    case "room_changed":
      return refetchRoomsAndMembers();
    case "member_removed":
    case "room_deleted":
      return removeRoom(event.roomId);
    case "error":
      if (event.code === "not_a_member") refetchRooms();
  }
}

function handleMessage(message: Message): void {
  addMessageToTimeline(message);
  addMessageToRoomList(message);
  removeDeliveredEntries([message]);
}

function handleHeartbeat(positions: RoomPosition[]): void {
  const rooms = getCachedRooms();
  if (!rooms || !isRoomListCurrent(rooms, positions, getProfile().homeLanguage)) refetchRooms();
  positions.forEach(reconcileTimeline);
}

function refetchRoomsAndMembers(): void {
  refetchRooms();
  void refetchMembers();
}
