import { getSpeechLanguage, sayUtterances, startAudioMode, tapScreen } from "../../../test/audioModeUser";
import { mockTranslation } from "../../../test/interactions";
import { mockEndpoint, respondWithError } from "../../../test/mockServer";

let turnRequests;

beforeEach(async () => {
  turnRequests = mockTranslation({
    translatedText: "Es regnet stark.",
    targetLang: "de",
    idiomNote: "Eine Redewendung.",
  });
  await startAudioMode();
});

it("asks for the language and the text, then speaks the translation and its note", async () => {
  expect(await sayUtterances("translate")).toEqual(["Into which language?"]);
  expect(await sayUtterances("German.")).toEqual(["What should I translate?"]);
  expect(await sayUtterances("It's raining cats and dogs.")).toEqual(["Es regnet stark.", "Eine Redewendung."]);
  expect(getSpeechLanguage("Es regnet stark.")).toBe("de");
});

it("takes the language from the command", async () => {
  expect(await sayUtterances("Translate to German")).toEqual(["What should I translate?"]);
});

it.each(["Where is the bus stop?", "I need help", "I would like to cancel.", "Slower, please."])(
  "translates “%s” instead of obeying it",
  async (text) => {
    await sayUtterances("translate to German", text);

    expect(turnRequests).toMatchObject([{ text, sourceLang: "en", targetLang: "de" }]);
  },
);

it("asks for the source language when the target is the home language", async () => {
  const question = await sayUtterances("translate to English");

  await sayUtterances("Polish", "Dzień dobry");

  expect(question).toEqual(["From which language?"]);
  expect(turnRequests).toMatchObject([{ sourceLang: "pl", targetLang: "en" }]);
});

it.each([
  ["translate from Polish to German", "pl", "de"],
  ["translate from Polish", "pl", "en"],
])("takes the direction from “%s”", async (command, sourceLang, targetLang) => {
  await sayUtterances(command, "Dzień dobry");

  expect(turnRequests).toMatchObject([{ sourceLang, targetLang }]);
});

describe("when translation fails", () => {
  beforeEach(() => void mockEndpoint("post", "/utterances", respondWithError("engine_unavailable", 503)));

  it("says why", async () => {
    expect(await sayUtterances("translate to German", "Hello")).toEqual([
      "Translation is unavailable right now",
      "Tap to try again.",
    ]);
  });

  it("translates the same words on a tap", async () => {
    await sayUtterances("translate to German", "Hello");
    mockTranslation({ translatedText: "Hallo" });

    expect(await tapScreen()).toEqual(["Hallo"]);
  });
});
