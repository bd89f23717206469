import { act, fireEvent, waitFor } from "@testing-library/react-native";
import { getStringAsync, hasStringAsync } from "expo-clipboard";
import { router } from "expo-router";
import {
  collectSpeech,
  getAudioModeButton,
  prolongSpeech,
  sayUtterances,
  startAudioMode,
  tapScreen,
  waitForSpeech,
} from "../../../test/audioModeUser";
import { fakeCamera } from "../../../test/fakeExpoCamera";
import { mockEndpoint, respondWithError, respondWithJson } from "../../../test/mockServer";
import { buildRoom } from "../../../test/roomFactories";

jest.mock("expo-clipboard", () => ({ hasStringAsync: jest.fn(), getStringAsync: jest.fn() }));

const JOIN_QUESTION = "Shall I join the room with the code K, 7, M, 4, Q, X? Its members will see your name.";
const SCAN_INSTRUCTION = "Point the camera at the room’s QR code, about a forearm’s length away.";

let joinRequests;

function setClipboard(text) {
  hasStringAsync.mockResolvedValue(text !== "");
  getStringAsync.mockResolvedValue(text);
}

beforeEach(() => {
  setClipboard("");
  joinRequests = mockEndpoint("post", "/rooms/join", respondWithJson(buildRoom({ name: "Family" })));
});

it("confirms an invite link that started the app", async () => {
  expect(await startAudioMode({}, "/join/K7M4QX")).toEqual([JOIN_QUESTION]);
  expect(await sayUtterances("yes")).toEqual(["You joined Family."]);
  expect(joinRequests).toEqual([{ joinCode: "K7M4QX" }]);
});

it("lets the user decline a link that is opened during Audio mode", async () => {
  await startAudioMode();

  expect(await collectSpeech(() => router.navigate("/join/K7M4QX"))).toEqual([JOIN_QUESTION]);
  expect(await sayUtterances("no")).toEqual(["Cancelled."]);
  expect(joinRequests).toEqual([]);
});

it("takes the code from the clipboard", async () => {
  setClipboard("Join us: tolka://join/K7M4QX");
  await startAudioMode();

  expect(await sayUtterances("join room")).toEqual([expect.stringContaining("allow pasting"), JOIN_QUESTION]);
});

it("takes the code from a QR code, and ignores other QR codes", async () => {
  await startAudioMode();
  prolongSpeech(SCAN_INSTRUCTION);
  await sayUtterances("join a room");

  fakeCamera.props.onBarcodeScanned({ data: "https://example.com/menu" });
  fakeCamera.props.onBarcodeScanned({ data: "tolka://join/K7M4QX" });

  expect(await tapScreen()).toEqual([JOIN_QUESTION]);
});

it("releases the camera when no QR code comes into view", async () => {
  await startAudioMode();
  prolongSpeech(SCAN_INSTRUCTION);
  await sayUtterances("join room");
  jest.useFakeTimers({ advanceTimers: true });

  await act(async () => fireEvent.press(getAudioModeButton()));
  await waitForSpeech("I found no room code. Ask for an invite link and open it.");

  await waitFor(() => expect(fakeCamera.props).toBeNull());
});

it("says when the code is unknown", async () => {
  setClipboard("ZZZZZZ");
  mockEndpoint("post", "/rooms/join", respondWithError("room_not_found", 404));
  await startAudioMode();

  expect(await sayUtterances("join room", "yes")).toEqual(["Room not found"]);
});
