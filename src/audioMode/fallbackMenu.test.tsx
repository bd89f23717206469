import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  getAudioModeButton,
  prolongSpeech,
  sayUtterances,
  startAudioMode,
  tapScreen,
  waitForSpeech,
} from "../../test/audioModeUser";
import { fakeDevice, fakeServices } from "../../test/fakeDevice";
import { fakeMicrophone, fakeRecorder, requestRecordingPermissionsAsync } from "../../test/fakeExpoAudio";
import { FakeRoomServer } from "../../test/fakeRoomServer";
import { mockEndpoint, respondWithError, respondWithNetworkError } from "../../test/mockServer";
import { buildMessages } from "../../test/roomFactories";

const MENU_START = ["Tap when you hear the option you want.", "Read the messages on this phone"];

function disconnectNetwork() {
  act(() => onlineManager.setOnline(false));
  ["get", "post", "patch"].forEach((method) => mockEndpoint(method, "/*", respondWithNetworkError()));
}

async function pickOption(label) {
  prolongSpeech(label);
  await waitForSpeech(label);
  return tapScreen();
}

it("says that it is offline and reads the menu once", async () => {
  jest.useFakeTimers({ advanceTimers: true });
  disconnectNetwork();

  await startAudioMode();
  await waitForSpeech("Tap to try again.");

  expect(fakeDevice.spokenTexts.slice(1)).toEqual([
    "You are offline, so I can’t understand speech.",
    ...MENU_START,
    "Open Settings",
    "Exit audio mode",
    "Tap to try again.",
  ]);
});

it("says that the speech server is down and reads the menu", async () => {
  mockEndpoint("post", "/transcriptions", respondWithError("engine_unavailable", 503));
  await startAudioMode();

  expect(await tapScreen()).toEqual(["Speech recognition is unavailable right now.", ...MENU_START]);
});

it("says that the microphone failed and reads the menu", async () => {
  fakeRecorder.prepareToRecordAsync.mockRejectedValueOnce(new Error("device busy"));

  expect((await startAudioMode()).slice(2)).toEqual([
    expect.stringMatching(/^The microphone couldn’t start/),
    ...MENU_START,
  ]);
});

it("says that the microphone is denied and opens the phone's settings", async () => {
  fakeMicrophone.permission = "denied";

  const speech = await startAudioMode();
  await pickOption("Open Settings");

  expect(speech[1]).toMatch(/^The microphone is off/);
  expect(fakeServices.system.openSettings).toHaveBeenCalledTimes(1);
});

it("explains the microphone dialog before it opens", async () => {
  const explanation = "I need the microphone to hear you. Your phone will now ask for permission. Choose to allow it.";
  fakeMicrophone.permission = "undetermined";
  prolongSpeech(explanation);

  expect(await startAudioMode()).toContain(explanation);
  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
});

it("reads cached messages while offline", async () => {
  new FakeRoomServer(buildMessages(1));
  await startAudioMode();
  await sayUtterances("read new messages", "no");
  disconnectNetwork();

  await tapScreen();

  expect(await tapScreen()).toEqual(["In Family.", "Kasia says", "Message 1", "Finished reading."]);
});

describe("while offline", () => {
  beforeEach(async () => {
    await startAudioMode();
    disconnectNetwork();
    await tapScreen();
  });

  it("says when no messages are cached", async () => {
    expect(await tapScreen()).toEqual(["There are no messages on this phone."]);
  });

  it("opens the app's Settings", async () => {
    prolongSpeech("Open Settings");
    await waitForSpeech("Open Settings");

    await act(async () => fireEvent.press(getAudioModeButton()));

    expect(await screen.findByRole("heading", { name: "Settings" })).toBeOnTheScreen();
  });

  it("exits to Home", async () => {
    expect(await pickOption("Exit audio mode")).toEqual([expect.stringMatching(/^Audio mode is off/)]);
    expect(screen.getByRole("button", { name: "History" })).toBeOnTheScreen();
  });
});
