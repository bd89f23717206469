import type { LangCode } from "../api/types";
import type { Speaker, SpeakerLanguages } from "../translation/languagePairs";

export function getOtherSpeaker(speaker: Speaker): Speaker {
  return speaker === "A" ? "B" : "A";
}

/** Choosing the other speaker's language swaps the two, so they always differ. */
export function setSpeakerLanguage(
  languages: SpeakerLanguages,
  speaker: Speaker,
  language: LangCode,
): SpeakerLanguages {
  if (languages[getOtherSpeaker(speaker)] === language) return { A: languages.B, B: languages.A };
  return { ...languages, [speaker]: language };
}
