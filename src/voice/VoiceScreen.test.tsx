import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import { buildVoice, fakeDevice, fakeServices } from "../../test/fakeDevice";
import { fakeMicrophone } from "../../test/fakeExpoAudio";
import { mockTranslation, pressButton, recordSpeech, selectOption, startRecording } from "../../test/interactions";
import { mockEndpoint, respondWithJson, respondWithNetworkError, respondWithNoContent } from "../../test/mockServer";
import { renderSignedInApp } from "../../test/renderApp";
import { queryClient } from "../api/queryClient";

const TRANSLATION = "¿Dónde está la estación?";

// On real timers, the level meter sets state outside `act`.
beforeEach(() => void jest.useFakeTimers());

async function translateText(text = "Where is the station?") {
  await renderSignedInApp("/voice");
  await pressButton("Type");
  fireEvent.changeText(screen.getByLabelText("Text to translate"), text);
  await pressButton("Translate");
}

it("speaks the translation, then its idiom note", async () => {
  mockTranslation({ idiomNote: "Es un modismo." });

  await translateText();

  await waitFor(() => expect(fakeDevice.spokenTexts).toEqual([TRANSLATION, "Es un modismo."]));
});

it("speaks the translation again on Replay", async () => {
  mockTranslation();
  await translateText();
  await waitFor(() => expect(fakeDevice.spokenTexts).toHaveLength(1));

  await pressButton("Replay");

  await waitFor(() => expect(fakeDevice.spokenTexts).toEqual([TRANSLATION, TRANSLATION]));
});

it("shows the text large, with a haptic, when the device has no voice", async () => {
  fakeDevice.voices = [buildVoice("en-US")];
  mockTranslation();

  await translateText();

  expect(await screen.findByText(/no Spanish voice/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByText(TRANSLATION)).toHaveStyle({ fontSize: 48 }));
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

it("says that it is working when the server is slow", async () => {
  mockEndpoint("post", "/utterances", () => new Promise(() => {}));

  await translateText();

  await waitFor(() => expect(fakeDevice.spokenTexts).toEqual(["Working"]));
});

it("retries a failed turn with the same id and clip", async () => {
  const failedRequests = mockEndpoint("post", "/utterances", respondWithNetworkError());
  await renderSignedInApp("/voice");
  await recordSpeech("Speak");
  await screen.findByText("You are offline");
  const retriedRequests = mockTranslation();

  await pressButton("Retry");

  await screen.findByText(TRANSLATION);
  expect(retriedRequests).toEqual(failedRequests);
});

it("keeps the clip of a failed turn", async () => {
  mockEndpoint("post", "/utterances", respondWithNetworkError());
  await renderSignedInApp("/voice");

  await recordSpeech("Speak");

  await screen.findByText("You are offline");
  expect(fakeDevice.deletedUris).toEqual([]);
});

it("deletes the clip of a translated turn", async () => {
  mockTranslation();
  await renderSignedInApp("/voice");

  await recordSpeech("Speak");

  await waitFor(() => expect(fakeDevice.deletedUris).toEqual(["file:///clip-1.m4a"]));
});

it("translates from the language that the user picks after an uncertain detection", async () => {
  const result = { status: "language_uncertain", sourceText: "Gift", candidateLangs: ["en", "de"] };
  mockEndpoint("post", "/utterances", respondWithJson(result));
  await translateText("Gift");
  await screen.findByRole("heading", { name: "Which language is this?" });
  const requests = mockTranslation();

  await pressButton(/Deutsch/);

  await screen.findByText(TRANSLATION);
  expect(requests).toMatchObject([{ text: "Gift", sourceLang: "de" }]);
});

it("keeps the talk button when an earlier turn finishes during a recording", async () => {
  let finishTurn;
  const turnCompletion = new Promise((resolve) => (finishTurn = resolve));
  const respond = respondWithJson({ status: "same_language", sourceText: "Buenos días" });
  mockEndpoint("post", "/utterances", () => turnCompletion.then(respond));
  await renderSignedInApp("/voice");
  await recordSpeech("Speak");
  await screen.findByText("Working");
  await startRecording("Speak");

  finishTurn();
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));

  expect(screen.getByRole("button", { name: "Speak" })).toBeOnTheScreen();
});

it("keeps text that is already in the target language", async () => {
  mockEndpoint("post", "/utterances", respondWithJson({ status: "same_language", sourceText: "Buenos días" }));

  await translateText("Buenos días");

  expect(await screen.findByText(/already Spanish/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Text to translate")).toHaveDisplayValue("Buenos días");
});

it("swaps the languages when the source is set to the target", async () => {
  await renderSignedInApp("/voice");

  selectOption("Translate from", "es");

  expect(screen.getByLabelText("Translate to: English")).toBeOnTheScreen();
});

it("remembers the language pair after a restart", async () => {
  await renderSignedInApp("/voice");
  selectOption("Translate to", "de");
  screen.unmount();

  await renderSignedInApp("/voice");

  expect(screen.getByLabelText("Translate to: German")).toBeOnTheScreen();
});

it("saves the translation's session", async () => {
  mockTranslation({ sessionId: "session-7" });
  mockEndpoint("post", "/sessions/session-7/save", respondWithNoContent());
  await translateText();

  await pressButton("Save");

  expect(await screen.findByRole("button", { name: "Saved" })).toBeOnTheScreen();
});

it("links to the system settings when the microphone is denied", async () => {
  fakeMicrophone.permission = "denied";
  await renderSignedInApp("/voice");

  fireEvent.press(await screen.findByRole("link", { name: "Open Settings" }));

  expect(fakeServices.system.openSettings).toHaveBeenCalledTimes(1);
});

it("asks for the microphone again after a first denial", async () => {
  fakeMicrophone.permission = "deniedOnce";
  await renderSignedInApp("/voice");
  await screen.findByRole("link", { name: "Open Settings" });

  await pressButton("Speak");

  expect(await screen.findByText(/^Listening…/)).toBeOnTheScreen();
});
