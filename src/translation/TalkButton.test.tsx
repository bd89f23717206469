import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { changeAppState } from "../../test/appState";
import { fakeDevice } from "../../test/fakeDevice";
import { fakeMicrophone, fakeRecorder } from "../../test/fakeExpoAudio";
import { mockTranslation, pressButton, startRecording } from "../../test/interactions";
import { renderSignedInApp } from "../../test/renderApp";

let requests;

beforeEach(async () => {
  jest.useFakeTimers({ advanceTimers: true });
  requests = mockTranslation();
  await renderSignedInApp("/voice");
});

function getTalkButton() {
  return screen.getByRole("button", { name: "Speak" });
}

it("translates when a held button is released", async () => {
  fireEvent(getTalkButton(), "pressIn");
  await screen.findByText("Listening… 0:01");

  fireEvent(getTalkButton(), "pressOut");

  expect(await screen.findByText("¿Dónde está la estación?")).toBeOnTheScreen();
});

it("keeps recording after a short tap", async () => {
  const pressedAt = Date.now();
  fireEvent(getTalkButton(), "pressIn");
  jest.setSystemTime(pressedAt);
  fireEvent(getTalkButton(), "pressOut");

  expect(await screen.findByText("Listening… 0:01")).toBeOnTheScreen();
});

it("ends the recording after 60 seconds", async () => {
  await startRecording("Speak");

  jest.setSystemTime(Date.now() + 60_000);

  expect(await screen.findByText("¿Dónde está la estación?")).toBeOnTheScreen();
});

it("keeps the screen awake during a recording", async () => {
  await startRecording("Speak");

  await waitFor(() => expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1));
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

it.each([
  ["Cancel", () => pressButton("Cancel")],
  ["navigation", () => pressButton("Back")],
  ["backgrounding", () => act(async () => changeAppState("background"))],
])("releases the microphone and discards the clip on %s", async (_, interruptRecording) => {
  await startRecording("Speak");

  await interruptRecording();

  await waitFor(() => expect(fakeDevice.deletedUris).toEqual(["file:///clip-1.m4a"]));
  expect(fakeMicrophone.isOpen).toBe(false);
  expect(requests).toEqual([]);
});

it("releases the microphone when recording fails", async () => {
  fakeRecorder.record.mockImplementationOnce(() => {
    throw new Error("device busy");
  });

  fireEvent(getTalkButton(), "pressIn");

  expect(await screen.findByText(/The microphone couldn’t start/)).toBeOnTheScreen();
  expect(fakeMicrophone.isOpen).toBe(false);
});
