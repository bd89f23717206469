import { sendRequest } from "../api/client";
import { removeRoom, updateRoom } from "./sync/roomListCache";
import { refetchMembers } from "./sync/roomQueries";
import type { Room } from "./types";

export async function replaceJoinCode(roomId: string): Promise<void> {
  updateRoom(await sendRequest<Room>({ method: "POST", url: `/rooms/${roomId}/join-code` }));
}

export async function removeMember(roomId: string, userId: string): Promise<void> {
  await sendRequest({ method: "DELETE", url: `/rooms/${roomId}/members/${userId}` });
  await refetchMembers();
}

export async function allowRejoin(roomId: string, userId: string): Promise<void> {
  await sendRequest({ method: "DELETE", url: `/rooms/${roomId}/removed-members/${userId}` });
  await refetchMembers();
}

export async function transferOwnership(roomId: string, userId: string): Promise<void> {
  updateRoom(await sendRequest<Room>({ method: "PUT", url: `/rooms/${roomId}/owner`, data: { userId } }));
  await refetchMembers();
}

export async function leaveRoom(roomId: string): Promise<void> {
  await sendRequest({ method: "POST", url: `/rooms/${roomId}/leave` });
  removeRoom(roomId);
}

export async function deleteRoom(roomId: string): Promise<void> {
  await sendRequest({ method: "DELETE", url: `/rooms/${roomId}` });
  removeRoom(roomId);
}
