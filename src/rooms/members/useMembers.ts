import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { sendRequest } from "../../api/client";
import type { Schemas } from "../../api/types";
import { getRoomQueryKey } from "../sync/roomQueries";
import type { Member } from "../types";

export type RemovedMember = Schemas["RemovedMember"];

export function useMembers(roomId: string): UseQueryResult<Member[]> {
  return useQuery({
    queryKey: getRoomQueryKey("members", roomId),
    queryFn: ({ signal }) => sendRequest<Member[]>({ url: `/rooms/${roomId}/members`, signal }),
  });
}

export function useRemovedMembers(roomId: string): UseQueryResult<RemovedMember[]> {
  return useQuery({
    queryKey: getRoomQueryKey("removedMembers", roomId),
    queryFn: ({ signal }) => sendRequest<RemovedMember[]>({ url: `/rooms/${roomId}/removed-members`, signal }),
  });
}
