import { sendRequest } from "../api/client";
import type { Session, SessionDetail, SessionPage } from "./types";

export function fetchSessionPage(
  params: { search?: string; cursor: string | null },
  signal: AbortSignal,
): Promise<SessionPage> {
  return sendRequest({ url: "/sessions", params, signal });
}

export async function fetchAllSessions(signal: AbortSignal, cursor: string | null = null): Promise<Session[]> {
  const { results, nextCursor } = await fetchSessionPage({ cursor }, signal);
  return nextCursor ? [...results, ...(await fetchAllSessions(signal, nextCursor))] : results;
}

export function fetchSessionDetail(sessionId: string, signal: AbortSignal): Promise<SessionDetail> {
  return sendRequest({ url: `/sessions/${sessionId}`, signal });
}

export async function fetchImage(url: string, signal: AbortSignal): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await sendRequest<ArrayBuffer>({ url, responseType: "arraybuffer", signal }));
}
