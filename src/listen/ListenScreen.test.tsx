import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { buildSentence } from "../../test/audioSamples";
import { fakeDevice } from "../../test/fakeDevice";
import { fakeMicrophone } from "../../test/fakeExpoAudio";
import { pressButton, selectOption } from "../../test/interactions";
import {
  buildListenSession,
  mockListenServer,
  playSamples,
  respondWithChunk,
  SESSION_PATH,
  waitForMicrophone,
} from "../../test/listen";
import { mockEndpoint, respondWithJson, respondWithNetworkError } from "../../test/mockServer";
import { renderSignedInApp } from "../../test/renderApp";

let requests;

beforeEach(() => {
  requests = mockListenServer();
});

async function startSession() {
  await renderSignedInApp("/listen");
  await pressButton("Start");
  await waitForMicrophone("open");
}

it("starts in the chosen speaker language", async () => {
  await renderSignedInApp("/listen");

  selectOption("Speaker’s language", "nl");
  await pressButton("Start");

  expect(await screen.findByText("Dutch to English")).toBeOnTheScreen();
  expect(requests.starts).toMatchObject([{ sourceLang: "nl" }]);
});

it("says why it cannot start offline", async () => {
  mockEndpoint("post", "/listen-sessions", respondWithNetworkError());
  await renderSignedInApp("/listen");

  await pressButton("Start");

  expect(await screen.findByText("You are offline")).toBeOnTheScreen();
});

it("links to Settings when the microphone is denied", async () => {
  fakeMicrophone.permission = "denied";

  await renderSignedInApp("/listen");

  expect(await screen.findByRole("link", { name: "Open Settings" })).toBeOnTheScreen();
});

it("asks for the microphone again after a first denial", async () => {
  fakeMicrophone.permission = "deniedOnce";
  await renderSignedInApp("/listen");

  await pressButton("Retry");

  expect(await screen.findByRole("button", { name: "Start" })).toBeOnTheScreen();
});

it("shows the original only on request", async () => {
  await startSession();
  playSamples(buildSentence());
  await screen.findByText("Line 0");
  expect(screen.queryByText("Regel 0")).toBeNull();

  await pressButton("Show original");

  expect(await screen.findByText("Regel 0")).toBeOnTheScreen();
});

it("marks a chunk that could not be transcribed", async () => {
  mockEndpoint("post", `${SESSION_PATH}/chunks`, respondWithChunk("untranscribed"));
  await startSession();

  playSamples(buildSentence());

  expect(await screen.findByText("This part couldn’t be understood")).toBeOnTheScreen();
});

it("says that nothing was heard when the server saves nothing", async () => {
  mockEndpoint("post", `${SESSION_PATH}/stop`, respondWithJson(buildListenSession({ state: "active" })));
  await startSession();

  await pressButton("Stop");

  expect(await screen.findByText("Nothing was heard")).toBeOnTheScreen();
});

it("asks before leaving a live session", async () => {
  await startSession();

  await pressButton("Back");

  expect(await screen.findByText("Stop listening?")).toBeOnTheScreen();
  expect(requests.stops).toEqual([]);
});

it("saves the session when the user confirms leaving", async () => {
  await startSession();
  await pressButton("Back");

  await pressButton("Stop and leave");

  await waitFor(() => expect(fakeDevice.announcements).toContain("Saved to History"));
});

it("uploads and saves at startup what a killed app left in the queue", async () => {
  const entry = { type: "chunk", sessionId: "listen-1", position: { number: 7, offsetMs: 50_000, durationMs: 3000 } };
  const state = { entries: [entry], unstoppedSessionId: "listen-1" };
  await AsyncStorage.setItem("tolka.listenQueue", JSON.stringify({ state, version: 1 }));
  fakeDevice.files.set("listen/listen-1-7.wav", new Uint8Array(44));

  await renderSignedInApp("/");

  await waitFor(() => expect(fakeDevice.announcements).toContain("Saved to History"));
  expect(requests.chunks).toMatchObject([{ number: "7" }]);
});
