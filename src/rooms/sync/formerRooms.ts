/** Deletes what the device holds of the rooms that the user is no longer a member of. */
import { i18n } from "../../i18n/i18n";
import { showToast } from "../../ui/toast";
import type { Room } from "../types";
import { removeDraftsExcept } from "./drafts";
import { removeEntries } from "./outbox";
import { removeRoomQueriesExcept } from "./roomQueries";

/** A room whose screen is open keeps its unsent text, so that the user can still copy it. */
export const openRoomIds = new Set<string>();

/** Returns the number of unsent messages deleted. */
export function deleteFormerRoomText(currentRooms: Room[]): number {
  const retainedRoomIds = [...currentRooms.map((room) => room.id), ...openRoomIds];
  removeDraftsExcept(retainedRoomIds);
  return removeEntries((entry) => !retainedRoomIds.includes(entry.roomId));
}

export function deleteFormerRoomData(currentRooms: Room[]): void {
  removeRoomQueriesExcept(currentRooms.map((room) => room.id));
  const count = deleteFormerRoomText(currentRooms);
  if (count > 0) showToast(i18n.t("rooms.chat.discardedAfterRemoval", { count }));
}
