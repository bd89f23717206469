import { getSpeechLanguage, isTextShown, sayUtterances, startAudioMode } from "../../../test/audioModeUser";
import { buildVoice, fakeDevice, fakeServices } from "../../../test/fakeDevice";
import { mockTranslation } from "../../../test/interactions";
import { buildPrompt } from "./speaking";

beforeEach(() => {
  fakeDevice.voices = [buildVoice("en")];
});

it("speaks through the screen reader when the home language has no voice", async () => {
  jest.useFakeTimers({ advanceTimers: true });
  fakeDevice.isScreenReaderEnabled = true;

  await startAudioMode({ homeLanguage: "lv" });

  expect(fakeDevice.announcements).toEqual([
    buildPrompt("lv", "audioMode.greeting").text,
    buildPrompt("lv", "audioMode.askCommand").text,
  ]);
  expect(fakeDevice.spokenTexts).toEqual([]);
});

it("explains in English how to install a missing voice", async () => {
  const [explanation] = await startAudioMode({ homeLanguage: "hy" });

  expect(explanation).toMatch(/^This phone has no Armenian voice, so I will speak English\. To install one/);
  expect(getSpeechLanguage(explanation)).toBe("en");
});

it("holds the dialogue in English when the home language has no voice", async () => {
  await startAudioMode({ homeLanguage: "hy" });

  expect(await sayUtterances("translate")).toEqual(["Into which language?"]);
});

it("shows a translation that it has no voice for, and says so", async () => {
  mockTranslation({ translatedText: "Labdien", targetLang: "lv" });
  await startAudioMode();

  const answer = await sayUtterances("translate to Latvian", "Good day");

  expect(answer).toEqual(["This phone has no Latvian voice, so the text is on the screen. Tap to continue."]);
  expect(isTextShown("Labdien")).toBe(true);
});

it("says when the speech engine fails", async () => {
  await startAudioMode();
  fakeServices.speech.speak.mockImplementationOnce((_, { onError }) => onError());

  expect(await sayUtterances("translate")).toEqual([
    "I couldn’t speak that, so the text is on the screen. Tap to continue.",
  ]);
});
