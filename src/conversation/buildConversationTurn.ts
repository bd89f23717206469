import { randomUUID } from "expo-crypto";
import type { TurnInput, TurnRequest } from "../translation/api";
import type { Speaker, SpeakerLanguages } from "../translation/languagePairs";
import { getOtherSpeaker } from "./speakers";

type TurnContext = { sessionId: string; languages: SpeakerLanguages; speaker: Speaker };

export function buildConversationTurn({ sessionId, languages, speaker }: TurnContext, input: TurnInput): TurnRequest {
  return {
    ...input,
    id: randomUUID(),
    sessionId,
    sessionType: "conversation",
    speaker,
    sourceLang: languages[speaker],
    targetLang: languages[getOtherSpeaker(speaker)],
  };
}
