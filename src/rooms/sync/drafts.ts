import { createPersistedStore } from "../../storage/createPersistedStore";
import type { RoomIdPredicate } from "../types";

export const useDrafts = createPersistedStore<{ textByRoomId: Record<string, string> }>("drafts", { textByRoomId: {} });

export function getDraft(roomId: string): string {
  return useDrafts.getState().textByRoomId[roomId] ?? "";
}

export function saveDraft(roomId: string, text: string): void {
  useDrafts.setState(({ textByRoomId }) => ({ textByRoomId: { ...textByRoomId, [roomId]: text } }));
}

export function removeDrafts(shouldRemove: RoomIdPredicate): void {
  const drafts = Object.entries(useDrafts.getState().textByRoomId);
  useDrafts.setState({ textByRoomId: Object.fromEntries(drafts.filter(([roomId]) => !shouldRemove(roomId))) });
}
