import type { QueryKey } from "@tanstack/react-query";
import { EVICTABLE_QUERY_OPTIONS, queryClient } from "../../api/queryClient";
import type { RoomIdPredicate } from "../types";

type RoomResource = "timeline" | "persistedTimeline" | "members" | "removedMembers";

// This query is only ever written with `setQueryData`, which takes no query options.
queryClient.setQueryDefaults(["room", "persistedTimeline"], EVICTABLE_QUERY_OPTIONS);

export function getRoomQueryKey(resource: RoomResource, roomId: string): QueryKey {
  return ["room", resource, roomId];
}

export function removeRoomQueries(shouldRemove: RoomIdPredicate): void {
  queryClient.removeQueries({
    queryKey: ["room"],
    predicate: ({ queryKey: [, , roomId] }) => shouldRemove(String(roomId)),
  });
}

/** Refetches the member lists on screen. The others are fetched when they are next shown. */
export async function refetchMembers(): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: ["room", "members"] }),
    queryClient.invalidateQueries({ queryKey: ["room", "removedMembers"] }),
  ]);
}
