import { HttpResponse } from "msw";
import type { SessionDetail } from "../src/history/types";
import { buildUtterance } from "./factories";
import { mockEndpoint, respondWithJson } from "./mockServer";

export function buildSession(overrides: Partial<SessionDetail> = {}): SessionDetail {
  return {
    id: "session-1",
    type: "conversation",
    title: "Asking the way",
    langA: "en",
    langB: "es",
    startedAt: "2027-01-04T09:00:00",
    endedAt: "2027-01-04T09:05:00",
    updatedAt: "2027-01-04T09:05:00",
    durationMs: 300_000,
    utteranceCount: 1,
    pageCount: 0,
    summary: null,
    utterances: [buildUtterance()],
    listenChunks: [],
    summaryChunks: [],
    scans: [],
    ...overrides,
  };
}

export function mockSavedSessions(sessions: SessionDetail[]): void {
  mockEndpoint("get", "/sessions", respondWithJson({ results: sessions, nextCursor: null }));
  mockEndpoint("get", "/scans/:scanId/image", () => HttpResponse.arrayBuffer(new ArrayBuffer(8)));
  for (const session of sessions) mockEndpoint("get", `/sessions/${session.id}`, respondWithJson(session));
}
