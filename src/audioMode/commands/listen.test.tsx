import { onlineManager } from "@tanstack/react-query";
import { act, waitFor } from "@testing-library/react-native";
import {
  collectSpeech,
  prolongSpeech,
  sayUtterances,
  startAudioMode,
  tapScreen,
  waitForSpeech,
} from "../../../test/audioModeUser";
import { fakeDevice } from "../../../test/fakeDevice";
import { mockEndpoint, respondWithError, respondWithJson, respondWithNetworkError } from "../../../test/mockServer";
import { stopListening } from "../../listen/listenSession";

const INSTRUCTION = "I’ll follow along quietly. Tap to pause and hear a summary.";

let stopRequests;

beforeEach(async () => {
  const session = {
    state: "active",
    sourceLang: "nl",
    targetLang: "en",
    summaryStatus: "ready",
    latestSummary: null,
    overview: "The budget is approved.",
  };
  mockEndpoint("post", "/listen-sessions", ({ id }) => respondWithJson(Object.assign(session, { id }))());
  stopRequests = mockEndpoint("post", "/listen-sessions/:id/stop", () =>
    respondWithJson({ ...session, state: "saved" })(),
  );
  await startAudioMode();
});

it("asks for the language and starts capturing", async () => {
  expect(await sayUtterances("Listen")).toEqual(["Which language is the speaker using?"]);
  expect(await sayUtterances("Dutch")).toEqual([INSTRUCTION]);
  expect(fakeDevice.emitPcmBuffer).not.toBeNull();
});

it("pauses on a tap, speaks the summary and asks whether to continue", async () => {
  await sayUtterances("listen in Dutch");

  expect(await tapScreen()).toEqual(["The budget is approved.", "“continue” or “stop”?"]);
  expect(fakeDevice.emitPcmBuffer).toBeNull();
});

it("resumes on “continue”", async () => {
  expect(await sayUtterances("listen in Dutch", "continue")).toEqual([INSTRUCTION]);
  expect(fakeDevice.emitPcmBuffer).not.toBeNull();
});

it("saves on “stop”", async () => {
  expect(await sayUtterances("listen in Dutch", "stop")).toEqual(["Saved to History"]);
  expect(stopRequests).toHaveLength(1);
});

it("says when the session has stopped itself", async () => {
  await sayUtterances("listen in Dutch");

  expect(await collectSpeech(stopListening)).toEqual(["Saved to History"]);
});

it("saves the session when the user exits Audio mode", async () => {
  await sayUtterances("listen in Dutch", "exit audio mode");

  await waitFor(() => expect(stopRequests).toHaveLength(1));
});

it("says when the session cannot start", async () => {
  mockEndpoint("post", "/listen-sessions", respondWithError("service_unavailable", 503));

  expect(await sayUtterances("listen in Dutch")).toEqual(["Tolka is unavailable right now. Try again soon."]);
});

it("can be stopped by taps alone while offline", async () => {
  await sayUtterances("listen in Dutch");
  jest.useFakeTimers({ advanceTimers: true });
  act(() => onlineManager.setOnline(false));
  mockEndpoint("post", "/listen-sessions/:id/stop", respondWithNetworkError());
  prolongSpeech("Stop and save");

  await tapScreen();
  await waitForSpeech("Stop and save");

  expect(await tapScreen()).toEqual([expect.stringMatching(/^The recording is kept on this phone/)]);
});
