import { sendRequest, sendUpload } from "../api/client";
import type { Schemas } from "../api/types";

export type ListenSession = Schemas["ListenSession"];
export type ListenChunk = Schemas["ListenChunk"];
export type ChunkPosition = Schemas["ListenGapRequest"];

export function createSession(data: Schemas["ListenStartRequest"]): Promise<ListenSession> {
  return sendRequest({ method: "POST", url: "/listen-sessions", data });
}

export function fetchSession(sessionId: string): Promise<ListenSession> {
  return sendRequest({ url: `/listen-sessions/${sessionId}` });
}

export function uploadChunk(sessionId: string, position: ChunkPosition, uri: string): Promise<ListenChunk> {
  const audio = { uri, name: "chunk.wav", type: "audio/wav" };
  return sendUpload({ url: `/listen-sessions/${sessionId}/chunks`, fields: position, files: { audio } });
}

export function reportGap(sessionId: string, position: ChunkPosition): Promise<ListenChunk> {
  return sendRequest({ method: "POST", url: `/listen-sessions/${sessionId}/gaps`, data: position });
}

export function requestSummary(sessionId: string): Promise<ListenSession> {
  return sendRequest({ method: "POST", url: `/listen-sessions/${sessionId}/summary` });
}

export function finishSession(sessionId: string): Promise<ListenSession> {
  return sendRequest({ method: "POST", url: `/listen-sessions/${sessionId}/stop` });
}
