import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { sendRequest } from "../api/client";
import { getErrorCode, isTransientError } from "../api/errors";
import { PERSISTED_QUERY_OPTIONS, queryClient } from "../api/queryClient";
import { SESSIONS_QUERY_KEY } from "../translation/api";
import { fetchSessionPage } from "./api";
import {
  deleteOfflineSession,
  downloadSession,
  readOfflineSession,
  syncOfflineSessions,
  useOfflineSessions,
} from "./offlineSessions";
import { searchOfflineSessions } from "./searchOfflineSessions";
import type { Session, SessionDetail, SessionPage } from "./types";

const LIST_QUERY_KEY = [...SESSIONS_QUERY_KEY, "list"];
const SYNC_QUERY_KEY = [...SESSIONS_QUERY_KEY, "sync"];
const SYNC_STALE_TIME_MS = 5 * 60_000;

/** Keeps every saved session readable offline. It runs at start-up, after each save, and on return to the app. */
export function useOfflineSessionSync(): void {
  useQuery({
    queryKey: SYNC_QUERY_KEY,
    queryFn: ({ signal }) => syncOfflineSessions(signal).then(() => null),
    // Invalidating a query restarts its running fetch only if the query has data.
    initialData: null,
    initialDataUpdatedAt: 0,
    staleTime: SYNC_STALE_TIME_MS,
    notifyOnChangeProps: [],
  });
}

export function useSessionList(search: string): UseInfiniteQueryResult<Session[]> {
  return useInfiniteQuery({
    ...(search === "" && PERSISTED_QUERY_OPTIONS),
    queryKey: [...LIST_QUERY_KEY, search],
    queryFn: ({ pageParam, signal }) => loadSessionPage(search, pageParam, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: (data) => data.pages.flatMap((page) => page.results),
    placeholderData: keepPreviousData,
  });
}

/** When the server is unreachable, the device's copies form the only page. */
async function loadSessionPage(search: string, cursor: string | null, signal: AbortSignal): Promise<SessionPage> {
  try {
    return await fetchSessionPage({ search, cursor }, signal);
  } catch (error) {
    const hasOfflineSessions = useOfflineSessions.getState().sessions.length > 0;
    if (cursor || !hasOfflineSessions || !isTransientError(error)) throw error;
    return { results: await searchOfflineSessions(search), nextCursor: null };
  }
}

/** Reads the device's copy, and reads it again whenever the sync has replaced it. */
export function useSessionDetail(sessionId: string): UseQueryResult<SessionDetail> {
  const updatedAt = useOfflineSessions(({ sessions }) => sessions.find(({ id }) => id === sessionId)?.updatedAt);

  return useQuery({
    queryKey: ["sessionDetail", sessionId, updatedAt],
    queryFn: ({ signal }) => loadSessionDetail(sessionId, signal),
    placeholderData: keepPreviousData,
  });
}

export async function loadSessionDetail(
  sessionId: string,
  signal = new AbortController().signal,
): Promise<SessionDetail> {
  return (await readOfflineSession(sessionId)) ?? downloadSession(sessionId, signal);
}

export async function renameSession(sessionId: string, title: string): Promise<void> {
  await sendRequest({ method: "PATCH", url: `/sessions/${sessionId}`, data: { title } });
  await refreshSessions();
}

export async function deleteSession(sessionId: string): Promise<void> {
  await sendRequest({ method: "DELETE", url: `/sessions/${sessionId}` }).catch((error: unknown) => {
    if (getErrorCode(error) !== "not_found") throw error;
  });
  await queryClient.cancelQueries({ queryKey: SYNC_QUERY_KEY });
  await deleteOfflineSession(sessionId);
  void refreshSessions();
}

/** Resolves once the list is current. The device's copies follow in the background. */
export function refreshSessions(): Promise<void> {
  void queryClient.invalidateQueries({ queryKey: SYNC_QUERY_KEY });
  return queryClient.invalidateQueries({ queryKey: LIST_QUERY_KEY });
}
