import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { impactAsync, notificationAsync } from "expo-haptics";
import { AppState } from "react-native";
import {
  collectSpeech,
  getAudioModeButton,
  prolongSpeech,
  sayAloud,
  startAudioMode,
  tapScreen,
  waitForSpeech,
} from "../../test/audioModeUser";
import { fakeDevice, fakeServices } from "../../test/fakeDevice";
import { fakeMicrophone, fakeRecorder } from "../../test/fakeExpoAudio";
import { mockEndpoint, respondWithJson } from "../../test/mockServer";

function changeAppState(appState) {
  AppState.currentState = appState;
  AppState.addEventListener.mock.calls.forEach(([eventName, listener]) => eventName === "change" && listener(appState));
}

it("greets, then listens", async () => {
  const greeting = await startAudioMode();

  expect(greeting).toEqual([expect.stringMatching(/^Audio mode is on/), "What would you like to do?"]);
  expect(fakeMicrophone.isOpen).toBe(true);
});

it("answers at the end of speech, without a tap", async () => {
  mockEndpoint("post", "/transcriptions", respondWithJson({ text: "Translate." }));
  await startAudioMode();
  await waitFor(() => expect(fakeRecorder.getStatus.mock.calls.length).toBeGreaterThan(2));

  fakeMicrophone.decibels = -60;

  await waitFor(() => expect(fakeDevice.spokenTexts).toContain("Into which language?"));
});

it("ignores a tap that arrives just after the end of speech", async () => {
  mockEndpoint("post", "/transcriptions", respondWithJson({ text: "Translate." }));
  await startAudioMode();
  await waitFor(() => expect(fakeRecorder.getStatus.mock.calls.length).toBeGreaterThan(2));
  impactAsync.mockImplementationOnce(async () => fireEvent.press(getAudioModeButton()));

  fakeMicrophone.decibels = -60;

  await waitFor(() => expect(fakeDevice.spokenTexts).toContain("Into which language?"));
});

it("listens on a tap that comes while it is still asking for one", async () => {
  prolongSpeech("Tap when you are ready.");
  await startAudioMode();
  await sayAloud("And now the weather", "Rain in the north");

  await tapScreen();

  expect(fakeMicrophone.isOpen).toBe(true);
});

it("closes the microphone when nothing is said", async () => {
  jest.useFakeTimers({ advanceTimers: true });
  fakeMicrophone.decibels = -60;
  await startAudioMode();

  await waitForSpeech("Tap when you are ready.");

  expect(fakeDevice.spokenTexts).toContain("I didn't hear anything");
  expect(fakeMicrophone.isOpen).toBe(false);
});

it("listens at once when a tap interrupts a question", async () => {
  prolongSpeech("What would you like to do?");
  await startAudioMode();

  await tapScreen();

  expect(fakeMicrophone.isOpen).toBe(true);
});

it("cancels work on a tap", async () => {
  const requests = mockEndpoint("post", "/transcriptions", () => new Promise(() => {}));
  await startAudioMode();
  await act(async () => fireEvent.press(getAudioModeButton()));
  await waitFor(() => expect(requests).toHaveLength(1));

  expect(await tapScreen()).toEqual(["Cancelled.", "Tap when you are ready."]);
});

it("deletes a clip once it is transcribed", async () => {
  await startAudioMode();

  await sayAloud("stop");

  expect(fakeDevice.deletedUris).toEqual(["file:///clip-1.m4a"]);
});

it("gives each state its own haptic while the microphone is closed", async () => {
  const haptics = [];
  const recordHaptic = async (style) => void haptics.push(fakeMicrophone.isOpen ? "silenced" : style);
  impactAsync.mockImplementation(recordHaptic);
  notificationAsync.mockImplementation(recordHaptic);
  await startAudioMode();

  await sayAloud("stop");

  expect(haptics).toEqual(["light", "heavy", "medium", "light", "success"]);
});

it("resumes a question after the app was in the background", async () => {
  await startAudioMode();
  await sayAloud("translate");
  await act(async () => changeAppState("background"));
  const wasMicrophoneOpen = fakeMicrophone.isOpen;

  await collectSpeech(() => changeAppState("active"));

  expect(wasMicrophoneOpen).toBe(false);
  expect(await tapScreen()).toEqual(["Into which language?"]);
});

describe("with a screen reader", () => {
  beforeEach(async () => {
    fakeDevice.isScreenReaderEnabled = true;
    await startAudioMode();
  });

  it("is one focused button", () => {
    expect(screen.getAllByRole("button")).toEqual([getAudioModeButton()]);
    expect(fakeServices.screenReader.focusView).toHaveBeenCalledTimes(1);
  });

  it("takes the magic tap as a tap", async () => {
    await sayAloud("stop");

    await collectSpeech(() => fireEvent(getAudioModeButton(), "magicTap"));

    expect(fakeMicrophone.isOpen).toBe(true);
  });

  it("stops a command on the escape gesture", async () => {
    await sayAloud("translate");

    expect(await collectSpeech(() => fireEvent(getAudioModeButton(), "accessibilityEscape"))).toEqual(["Stopped."]);
  });

  it.each(["accessibilityEscape", "accessibilityAction"])("exits on %s while idle", async (eventName) => {
    await sayAloud("stop");

    const answer = await collectSpeech(() =>
      fireEvent(getAudioModeButton(), eventName, { nativeEvent: { actionName: "exit" } }),
    );

    expect(answer).toEqual([expect.stringMatching(/^Audio mode is off/)]);
  });
});
