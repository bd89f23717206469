import { changeAppState } from "../../test/appState";
import { buildSentence, countSamples, readSpeechSamples } from "../../test/audioSamples";
import { fakeDevice, fakeServices } from "../../test/fakeDevice";
import { playSamples, startMockedSession, waitForListenState, waitForMicrophone } from "../../test/listen";
import { MUTE_TIMEOUT_MS, REOPEN_DELAY_MS, STALL_TIMEOUT_MS } from "./captureAudio";
import { pauseListening, resumeListening } from "./listenSession";
import { useListenSession } from "./listenStore";
import { MAX_RECORDING_MS } from "./SessionRecorder";

beforeEach(async () => {
  await startMockedSession();
  // The capture that resumes runs on the fake timers.
  await pauseListening();
  jest.useFakeTimers();
  resumeListening();
  await jest.advanceTimersByTimeAsync(0);
});

function muteMicrophone() {
  playSamples(new Float32Array(countSamples(MUTE_TIMEOUT_MS)));
}

it("reports an interruption when the buffers stop", async () => {
  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

  expect(useListenSession.getState().status).toBe("interrupted");
});

it("reports an interruption when the buffers hold only zeros", () => {
  muteMicrophone();

  expect(useListenSession.getState().status).toBe("interrupted");
});

it("closes the microphone when the app goes to the background", async () => {
  changeAppState("background");
  await jest.advanceTimersByTimeAsync(0);

  expect(fakeDevice.emitPcmBuffer).toBeNull();
});

it("reopens the microphone once a call has released it", async () => {
  fakeServices.openPcmStream.mockRejectedValueOnce(new Error("session activation failed"));
  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS + 2 * REOPEN_DELAY_MS);

  playSamples(readSpeechSamples());

  expect(useListenSession.getState().status).toBe("listening");
});

it("announces the start and the end of a gap once each", () => {
  muteMicrophone();
  muteMicrophone();
  playSamples(readSpeechSamples());

  expect(fakeDevice.announcements).toEqual([
    expect.stringContaining("Listening was interrupted"),
    expect.stringContaining("Listening again"),
  ]);
});

it("marks the gap between the speech before and after it", async () => {
  playSamples(buildSentence(2000));
  muteMicrophone();
  jest.setSystemTime(Date.now() + 30_000);

  playSamples(buildSentence());

  jest.useRealTimers();
  await waitForListenState({
    lines: [
      { number: 0, status: "translated", offsetMs: 0 },
      { number: 1, status: "interrupted", offsetMs: 2000, durationMs: 30_000 },
      { number: 2, status: "translated", offsetMs: 32_000 },
    ],
  });
});

it("stops and saves at 3 hours", async () => {
  muteMicrophone();
  jest.setSystemTime(Date.now() + MAX_RECORDING_MS - 1000);

  playSamples(buildSentence());

  jest.useRealTimers();
  await waitForListenState({ status: "saved", elapsedSeconds: MAX_RECORDING_MS / 1000 });
  await waitForMicrophone("closed");
});
