/** Deletes what the device holds of the rooms that the user is no longer a member of. */
import { i18n } from "../../i18n/i18n";
import { showToast } from "../../ui/toast";
import type { RoomIdPredicate } from "../types";
import { removeDrafts } from "./drafts";
import { removeEntries } from "./outbox";
import { removeRoomQueries } from "./roomQueries";

/** A room whose screen is open keeps its unsent text, so that the user can still copy it. */
export const openRoomIds = new Set<string>();

/** Returns the number of outbox entries deleted. */
export function deleteUnsentText(isFormerRoom: RoomIdPredicate): number {
  removeDrafts(isFormerRoom);
  return removeEntries((entry) => isFormerRoom(entry.roomId));
}

export function deleteFormerRoomData(isFormerRoom: RoomIdPredicate): void {
  removeRoomQueries(isFormerRoom);
  const entryCount = deleteUnsentText((roomId) => isFormerRoom(roomId) && !openRoomIds.has(roomId));
  if (entryCount > 0) showToast(i18n.t("rooms.chat.discardedAfterRemoval", { count: entryCount }));
}
