import { onlineManager } from "@tanstack/react-query";
import { waitFor } from "@testing-library/react-native";
import { buildSentence, readSpeechSamples } from "../../test/audioSamples";
import { fakeDevice } from "../../test/fakeDevice";
import {
  mockListenServer,
  playSamples,
  respondWithChunk,
  SESSION_PATH,
  startMockedSession,
  waitForListenState,
  waitForMicrophone,
} from "../../test/listen";
import { mockEndpoint, respondWithError, respondWithNetworkError } from "../../test/mockServer";
import { clearAccount } from "../api/account";
import { closeListenSession, pauseListening, stopListening } from "./listenSession";
import { useListenSession } from "./listenStore";
import { useUploadQueue } from "./uploadQueue";

beforeEach(startMockedSession);

function mockChunkResponse(respond) {
  return mockEndpoint("post", `${SESSION_PATH}/chunks`, respond);
}

async function playSentencesOffline(sentenceCount) {
  onlineManager.setOnline(false);
  mockEndpoint("post", `${SESSION_PATH}/*`, respondWithNetworkError());
  Array(sentenceCount).fill(buildSentence(4000)).forEach(playSamples);
  await waitForListenState({ isDelayed: true });
}

function reconnectDevice() {
  const requests = mockListenServer();
  onlineManager.setOnline(true);
  return requests;
}

it("uploads a minute of offline speech in order", async () => {
  await playSentencesOffline(15);

  reconnectDevice();
  await pauseListening();

  await waitForListenState({ lines: Array.from({ length: 15 }, (_, number) => ({ number, status: "translated" })) });
});

it("announces a delay and its end while the microphone is open", async () => {
  await playSentencesOffline(2);

  reconnectDevice();

  await waitForListenState({ isDelayed: false });
  expect(fakeDevice.announcements).toEqual([
    expect.stringContaining("You are offline"),
    "The transcript has caught up",
  ]);
});

it("deletes a chunk's audio once the server has it", async () => {
  playSamples(buildSentence());
  expect(fakeDevice.files.size).toBe(1);

  await stopListening();

  expect(fakeDevice.files.size).toBe(0);
});

it("saves a session that was stopped offline and then closed", async () => {
  await playSentencesOffline(2);
  expect(await stopListening()).toBe("queued");
  closeListenSession();

  const requests = reconnectDevice();

  await waitFor(() => expect(fakeDevice.announcements).toContain("Saved to History"));
  expect(requests.chunks).toHaveLength(2);
});

it("keeps the audio while the engine is unavailable", async () => {
  mockChunkResponse(respondWithError("engine_unavailable", 503));
  playSamples(buildSentence());
  await pauseListening();
  await waitForListenState({ isDelayed: true });

  mockListenServer();

  await waitForListenState({ lines: [{ number: 0, status: "translated" }] });
});

it.each([
  ["request_too_large", 413, 1],
  ["server_error", 500, 3],
])("replaces a chunk with a gap after %s", async (code, status, expectedAttemptCount) => {
  const attempts = mockChunkResponse(respondWithError(code, status));

  playSamples(buildSentence());
  await pauseListening();

  await waitForListenState({ status: "paused", lines: [{ number: 0, status: "interrupted" }] });
  expect(attempts).toHaveLength(expectedAttemptCount);
});

it("shows no line for a chunk in which the server finds no speech", async () => {
  mockChunkResponse(respondWithChunk("silent"));

  playSamples(buildSentence());
  await stopListening();

  expect(useListenSession.getState().lines).toEqual([]);
});

it("ends a session that was deleted on another device", async () => {
  mockEndpoint("post", `${SESSION_PATH}/*`, respondWithError("not_found", 404));

  playSamples(buildSentence());

  await waitForListenState({ status: "failed" });
  await waitForMicrophone("closed");
});

it("leaves nothing behind after sign-out", async () => {
  await playSentencesOffline(1);
  playSamples(readSpeechSamples());

  await clearAccount();

  await waitForMicrophone("closed");
  expect(fakeDevice.files.size).toBe(0);
  expect(useUploadQueue.getState()).toEqual({ entries: [], unstoppedSessionId: null });
  expect(useListenSession.getState()).toEqual(useListenSession.getInitialState());
});
