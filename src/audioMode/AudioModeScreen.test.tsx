import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { impactAsync, notificationAsync } from "expo-haptics";
import { Platform } from "react-native";
import { changeAppState } from "../../test/appState";
import {
  collectSpeech,
  getAudioModeButton,
  prolongSpeech,
  sayUtterances,
  startAudioMode,
  tapScreen,
  waitForSpeech,
} from "../../test/audioModeUser";
import { fakeDevice, fakeServices } from "../../test/fakeDevice";
import { fakeMicrophone, fakeRecorder } from "../../test/fakeExpoAudio";
import { mockEndpoint, respondWithJson } from "../../test/mockServer";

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
  await sayUtterances("And now the weather", "Rain in the north");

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

  await sayUtterances("stop");

  expect(fakeDevice.deletedUris).toEqual(["file:///clip-1.m4a"]);
});

it("gives each state its own haptic while the microphone is closed", async () => {
  const haptics = [];
  const recordHaptic = async (style) => void haptics.push(fakeMicrophone.isOpen ? "silenced" : style);
  impactAsync.mockImplementation(recordHaptic);
  notificationAsync.mockImplementation(recordHaptic);
  await startAudioMode();

  await sayUtterances("stop");

  expect(haptics).toEqual(["light", "heavy", "medium", "light", "success"]);
});

it("resumes a question after the app was in the background", async () => {
  await startAudioMode();
  await sayUtterances("translate");
  await act(async () => changeAppState("background"));
  const wasMicrophoneOpen = fakeMicrophone.isOpen;

  await collectSpeech(() => changeAppState("active"));

  expect(wasMicrophoneOpen).toBe(false);
  expect(await tapScreen()).toEqual(["Into which language?"]);
});

it("repeats a question that the background interrupted, before it opens the microphone", async () => {
  await startAudioMode();
  prolongSpeech("Into which language?");
  await sayUtterances("translate");
  await act(async () => changeAppState("background"));

  expect(await collectSpeech(() => changeAppState("active"))).toEqual(["Into which language?"]);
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

  const tapEventNames = Platform.select({ ios: ["accessibilityTap", "performMagicTap"], android: ["press"] });

  it.each(tapEventNames)("takes %s as a tap", async (eventName) => {
    await sayUtterances("stop");

    await collectSpeech(() => fireEvent(getAudioModeButton(), eventName));

    expect(fakeMicrophone.isOpen).toBe(true);
  });

  it("stops a command on the escape gesture", async () => {
    await sayUtterances("translate");

    expect(await collectSpeech(() => fireEvent(getAudioModeButton(), "accessibilityEscape"))).toEqual(["Stopped."]);
  });

  it.each(["accessibilityEscape", "accessibilityAction"])("exits on %s while idle", async (eventName) => {
    await sayUtterances("stop");

    const answer = await collectSpeech(() =>
      fireEvent(getAudioModeButton(), eventName, { nativeEvent: { actionName: "exit" } }),
    );

    expect(answer).toEqual([expect.stringMatching(/^Audio mode is off/)]);
  });
});
