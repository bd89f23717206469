import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { ROOMS_QUERY_OPTIONS } from "./sync/roomListCache";
import type { Room } from "./types";

/** `data` is null when the user is not a member of the room. */
export function useRoom(roomId: string): UseQueryResult<Room | null> {
  return useQuery({ ...ROOMS_QUERY_OPTIONS, select: (rooms) => rooms.find((room) => room.id === roomId) ?? null });
}

export function useTotalUnreadCount(): number {
  const { data: unreadCount = 0 } = useQuery({
    ...ROOMS_QUERY_OPTIONS,
    placeholderData: [],
    select: (rooms) => rooms.reduce((total, room) => total + room.unreadCount, 0),
  });
  return unreadCount;
}
