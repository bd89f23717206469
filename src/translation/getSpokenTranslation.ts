import type { Utterance } from "../api/types";
import type { SpeechContent } from "../audio/audioArbiter";

export function getSpokenTranslation({ translatedText, targetLang, idiomNote }: Utterance): SpeechContent {
  return { text: translatedText, language: targetLang, idiomNote };
}
