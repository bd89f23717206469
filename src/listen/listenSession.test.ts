import { waitFor } from "@testing-library/react-native";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { buildNoise, buildSentence, readSpeechSamples } from "../../test/audioSamples";
import { fakeDevice, fakeServices } from "../../test/fakeDevice";
import {
  buildListenSession,
  LAST_MINUTE,
  OVERVIEW,
  playQuietMinute,
  playSamples,
  SESSION_PATH,
  startMockedSession,
  waitForListenState,
  waitForMicrophone,
} from "../../test/listen";
import { mockEndpoint, respondWithError, respondWithJson } from "../../test/mockServer";
import { queryClient } from "../api/queryClient";
import { SESSIONS_QUERY_KEY } from "../translation/api";
import {
  closeListenSession,
  pauseListening,
  resumeListening,
  speakSummary,
  startListening,
  stopListening,
} from "./listenSession";
import { useListenSession } from "./listenStore";

let requests;

beforeEach(async () => {
  requests = await startMockedSession();
});

async function reachFirstSummary() {
  playQuietMinute();
  await waitForListenState({ session: { overview: OVERVIEW } });
}

it("keeps the screen awake until the session stops", async () => {
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  deactivateKeepAwake.mockClear();

  await stopListening();

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

it("uploads an unfinished sentence before it saves", async () => {
  playSamples(readSpeechSamples());

  expect(await stopListening()).toBe("saved");
  expect(useListenSession.getState().lines).toHaveLength(1);
});

it("does not open the microphone when it is closed while starting", async () => {
  const outcome = startListening("nl");

  closeListenSession();

  expect(await outcome).toBe("cancelled");
  expect(fakeServices.openPcmStream).toHaveBeenCalledTimes(1);
});

it("continues the numbers and the clock after a pause, without a gap", async () => {
  playSamples(buildSentence(4000));
  await pauseListening();

  resumeListening();
  await waitForMicrophone("open");
  playSamples(buildSentence());

  await waitForListenState({ lines: [{ number: 0 }, { number: 1, offsetMs: 4000, status: "translated" }] });
});

it("requests one summary a minute", async () => {
  await reachFirstSummary();

  playSamples(buildNoise(1600));
  playQuietMinute();
  await stopListening();

  expect(requests.summaries).toHaveLength(2);
});

it("polls a pending summary", async () => {
  const pendingSession = buildListenSession({ summaryStatus: "pending", overview: null });
  mockEndpoint("post", `${SESSION_PATH}/summary`, respondWithJson(pendingSession));
  mockEndpoint("get", SESSION_PATH, respondWithJson(buildListenSession()));

  playQuietMinute();

  await waitForListenState({ session: { overview: OVERVIEW, summaryStatus: "ready" } });
});

it("refreshes History when the final summary arrives after the session was closed", async () => {
  const pendingSession = buildListenSession({ state: "saved", summaryStatus: "pending" });
  mockEndpoint("post", `${SESSION_PATH}/stop`, respondWithJson(pendingSession));
  mockEndpoint("get", SESSION_PATH, respondWithJson(buildListenSession({ state: "saved" })));
  await stopListening();

  closeListenSession();
  queryClient.setQueryData(SESSIONS_QUERY_KEY, []);

  await waitFor(() => expect(queryClient.getQueryState(SESSIONS_QUERY_KEY).isInvalidated).toBe(true));
});

it("keeps the previous summary when a refresh fails", async () => {
  await reachFirstSummary();
  mockEndpoint("post", `${SESSION_PATH}/summary`, respondWithError("server_error", 500));

  playQuietMinute();

  await waitForListenState({ session: { overview: OVERVIEW, summaryStatus: "failed" } });
});

it("speaks a summary only on request", async () => {
  await reachFirstSummary();
  expect(fakeDevice.spokenTexts).toEqual([]);

  await speakSummary();

  expect(fakeDevice.spokenTexts).toEqual([`In the last minute: ${LAST_MINUTE}\nSo far: ${OVERVIEW}`]);
});

it("keeps the microphone closed while it speaks the summary", async () => {
  fakeServices.speech.speak.mockImplementationOnce(() => {});

  void speakSummary();

  await waitFor(() => expect(fakeServices.speech.speak).toHaveBeenCalled());
  expect(fakeDevice.emitPcmBuffer).toBeNull();
});

it("resumes capture after the spoken summary", async () => {
  await speakSummary();

  await waitForMicrophone("open");
});

it("stays paused after a summary that was requested during a pause", async () => {
  await pauseListening();

  await speakSummary();

  expect(useListenSession.getState().status).toBe("paused");
});
