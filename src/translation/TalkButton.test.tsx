import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";
import { fakeDevice } from "../../test/fakeDevice";
import { fakeMicrophone, fakeRecorder } from "../../test/fakeExpoAudio";
import { mockTranslation, startRecording } from "../../test/interactions";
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

function moveAppToBackground() {
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener("background")));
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

it.each([
  ["Cancel", () => fireEvent.press(screen.getByRole("button", { name: "Cancel" }))],
  ["navigation", () => fireEvent.press(screen.getByRole("button", { name: "Back" }))],
  ["backgrounding", moveAppToBackground],
])("releases the microphone and discards the clip on %s", async (_, interruptRecording) => {
  await startRecording("Speak");

  interruptRecording();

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
