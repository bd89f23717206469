import {
  getSpeechLanguage,
  sayUtterances,
  startAudioMode,
  tapScreen,
  waitForSpeech,
} from "../../../test/audioModeUser";
import { mockTranslation } from "../../../test/interactions";
import {
  mockEndpoint,
  respondWithError,
  respondWithNetworkError,
  respondWithNoContent,
} from "../../../test/mockServer";
import { getTranslator } from "../../i18n/i18n";

const VIETNAMESE_TURN_PROMPT = getTranslator("vi")("audioMode.conversation.yourTurn");

let turnRequests;
let saveRequests;

beforeEach(async () => {
  turnRequests = mockTranslation({ translatedText: "Xin chào", targetLang: "vi" });
  saveRequests = mockEndpoint("post", "/sessions/:id/save", respondWithNoContent());
  await startAudioMode();
});

it("asks for the other language", async () => {
  expect(await sayUtterances("conversation")).toEqual(["Which language does the other person speak?"]);
});

it("refuses the home language as the other language", async () => {
  expect(await sayUtterances("conversation", "English")).toEqual([
    "That is your own language.",
    "Which language does the other person speak?",
  ]);
});

it("speaks the translation, then prompts the other person in their language", async () => {
  const answer = await sayUtterances("conversation", "Vietnamese", "Hello");

  expect(answer).toEqual(["Xin chào", VIETNAMESE_TURN_PROMPT]);
  expect(getSpeechLanguage(VIETNAMESE_TURN_PROMPT)).toBe("vi");
});

it("alternates the speakers within one session", async () => {
  await sayUtterances("conversation in Vietnamese", "Hello", "Chào bạn");

  expect(turnRequests).toMatchObject([
    { speaker: "A", sourceLang: "en", targetLang: "vi" },
    { speaker: "B", sourceLang: "vi", targetLang: "en", sessionId: turnRequests[0].sessionId },
  ]);
});

it("offers to save on “stop”", async () => {
  expect(await sayUtterances("conversation in Vietnamese", "Hello", "stop")).toEqual([
    "Shall I save this conversation?",
  ]);
});

it.each([
  ["yes", "Saved to History", 1],
  ["no", "The conversation has ended.", 0],
])("answers “%s” to saving with “%s”", async (utterance, expectedText, expectedSaveCount) => {
  const answer = await sayUtterances("conversation in Vietnamese", "Hello", "stop", utterance);

  expect(answer).toEqual([expectedText]);
  expect(saveRequests).toHaveLength(expectedSaveCount);
});

it("saves on a tap after a failure", async () => {
  mockEndpoint("post", "/sessions/:id/save", respondWithNetworkError());
  const failure = await sayUtterances("conversation in Vietnamese", "Hello", "stop", "yes");
  mockEndpoint("post", "/sessions/:id/save", respondWithNoContent());

  expect([...failure, ...(await tapScreen())]).toEqual(["You are offline", "Tap to try again.", "Saved to History"]);
});

it("does not offer to save a conversation without turns", async () => {
  expect(await sayUtterances("conversation in Vietnamese", "stop")).toEqual(["The conversation has ended."]);
});

it("offers to save by a tap when the speech server stays down", async () => {
  await sayUtterances("conversation in Vietnamese", "Hello");
  mockEndpoint("post", "/transcriptions", respondWithError("engine_unavailable", 503));
  await tapScreen();
  await waitForSpeech("Save");

  expect(await tapScreen()).toContain("Saved to History");
});
