import { act, waitFor } from "@testing-library/react-native";
import { HttpResponse } from "msw";
import { saveAccount } from "../src/api/account";
import type { ListenChunk, ListenSession } from "../src/listen/api";
import { startListening } from "../src/listen/listenSession";
import { useListenSession } from "../src/listen/listenStore";
import { buildNoise, SAMPLE_RATE_HZ } from "./audioSamples";
import { buildProfile, buildUtterance } from "./factories";
import { fakeDevice } from "./fakeDevice";
import { mockEndpoint, type RequestFields, respondWithJson } from "./mockServer";

export const SESSION_PATH = "/listen-sessions/listen-1";
export const LAST_MINUTE = "The night shift starts later.";
export const OVERVIEW = "Orders are up.";

export function buildListenSession(overrides: Partial<ListenSession> = {}): ListenSession {
  return {
    id: "listen-1",
    state: "active",
    sourceLang: "nl",
    targetLang: "en",
    summaryStatus: "ready",
    latestSummary: { id: "summary-1", sessionId: "listen-1", windowStart: "2027-01-04T09:00:00Z", text: LAST_MINUTE },
    overview: OVERVIEW,
    ...overrides,
  };
}

export function respondWithChunk(status: ListenChunk["status"]): (fields: RequestFields) => Response {
  return ({ number, offsetMs, durationMs }) => {
    const utterance = buildUtterance({ sourceText: `Regel ${number}`, translatedText: `Line ${number}` });
    return HttpResponse.json({
      number: Number(number),
      offsetMs: Number(offsetMs),
      durationMs: Number(durationMs),
      status,
      utterance: status === "translated" ? utterance : null,
    });
  };
}

/** Mocks a working server, and returns the live lists of its requests. */
export function mockListenServer(): Record<"starts" | "chunks" | "gaps" | "summaries" | "stops", RequestFields[]> {
  const newSession = buildListenSession({ latestSummary: null, overview: null });
  return {
    starts: mockEndpoint("post", "/listen-sessions", respondWithJson(newSession)),
    chunks: mockEndpoint("post", `${SESSION_PATH}/chunks`, respondWithChunk("translated")),
    gaps: mockEndpoint("post", `${SESSION_PATH}/gaps`, respondWithChunk("interrupted")),
    summaries: mockEndpoint("post", `${SESSION_PATH}/summary`, respondWithJson(buildListenSession())),
    stops: mockEndpoint("post", `${SESSION_PATH}/stop`, respondWithJson(buildListenSession({ state: "saved" }))),
  };
}

export function playSamples(samples: Float32Array): void {
  const { emitPcmBuffer } = fakeDevice;
  if (!emitPcmBuffer) throw new Error("no PCM stream is open");
  act(() => emitPcmBuffer({ samples, sampleRate: SAMPLE_RATE_HZ }));
}

export function playQuietMinute(): void {
  playSamples(buildNoise(60 * SAMPLE_RATE_HZ));
}

export function waitForMicrophone(state: "open" | "closed"): Promise<void> {
  return waitFor(() => expect(fakeDevice.emitPcmBuffer ? "open" : "closed").toBe(state));
}

export function waitForListenState(expectedState: object): Promise<void> {
  return waitFor(() => expect(useListenSession.getState()).toMatchObject(expectedState));
}

/** Signs in and starts a session without a screen. */
export async function startMockedSession(): Promise<ReturnType<typeof mockListenServer>> {
  const requests = mockListenServer();
  await saveAccount("test-token", buildProfile());
  await startListening("nl");
  await waitForMicrophone("open");
  return requests;
}
