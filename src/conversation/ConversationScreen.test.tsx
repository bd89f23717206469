import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { fakeDevice } from "../../test/fakeDevice";
import { fakeMicrophone } from "../../test/fakeExpoAudio";
import { mockTranslation, pressButton, recordSpeech, startRecording } from "../../test/interactions";
import { renderSignedInApp } from "../../test/renderApp";
import { useLanguagePairs } from "../translation/languagePairs";

const SPEAK_VIETNAMESE = "Speak: Vietnamese";

// On real timers, the level meter sets state outside `act`.
beforeEach(() => void jest.useFakeTimers());
beforeEach(() => useLanguagePairs.setState({ conversation: { A: "en", B: "vi" } }));

it("translates the second speaker into the first speaker's language", async () => {
  const requests = mockTranslation({ speaker: "B" });
  await renderSignedInApp("/conversation");

  await recordSpeech(SPEAK_VIETNAMESE);

  await waitFor(() => expect(fakeDevice.spokenTexts).toHaveLength(1));
  expect(requests).toMatchObject([{ speaker: "B", sourceLang: "vi", targetLang: "en" }]);
});

it("sends every turn in one session", async () => {
  const firstRequests = mockTranslation({ speaker: "A" });
  await renderSignedInApp("/conversation");
  await recordSpeech("Speak English");
  await screen.findByText("YOU SAID");
  const secondRequests = mockTranslation({ speaker: "B" });

  await recordSpeech(SPEAK_VIETNAMESE);

  await waitFor(() => expect(fakeDevice.spokenTexts).toHaveLength(2));
  expect(secondRequests[0].sessionId).toBe(firstRequests[0].sessionId);
});

it("disables the other talk button during a recording", async () => {
  await renderSignedInApp("/conversation");

  await startRecording("Speak English");

  expect(screen.getByRole("button", { name: SPEAK_VIETNAMESE })).toBeDisabled();
});

it("takes typed text when the microphone is denied", async () => {
  fakeMicrophone.permission = "denied";
  const requests = mockTranslation({ speaker: "A" });
  await renderSignedInApp("/conversation");

  await pressButton("Type in English");
  fireEvent.changeText(screen.getByLabelText("Text to translate"), "Is this seat free?");
  await pressButton("Translate");

  await screen.findByText("YOU SAID");
  expect(requests).toMatchObject([{ speaker: "A", text: "Is this seat free?" }]);
});

it("keeps the talk buttons after a first denial of the microphone", async () => {
  fakeMicrophone.permission = "deniedOnce";

  await renderSignedInApp("/conversation");

  await screen.findByRole("link", { name: "Open Settings" });
  expect(screen.getAllByRole("button", { name: /^Speak/ })).toHaveLength(2);
});

it("explains why typed text over the limit cannot be translated", async () => {
  await renderSignedInApp("/conversation");
  await pressButton("Type");

  fireEvent.changeText(screen.getByLabelText("Text to translate"), "a".repeat(2001));

  expect(screen.getByText("Use 1 to 2000 characters")).toBeOnTheScreen();
});
