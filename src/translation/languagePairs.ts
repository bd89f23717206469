import type { LangCode } from "../api/types";
import { createPersistedStore } from "../storage/createPersistedStore";

export type SourceLanguage = LangCode | "auto";
export type LanguagePair = { source: SourceLanguage; target: LangCode };
export type Speaker = "A" | "B";
export type SpeakerLanguages = Record<Speaker, LangCode>;

type LanguagePairs = { voice?: LanguagePair; photo?: LanguagePair; conversation?: SpeakerLanguages; listen?: LangCode };

/** The languages that each feature used last. */
export const useLanguagePairs = createPersistedStore<LanguagePairs>("languagePairs", {});

/** The language offered opposite `language` until the user picks one. */
export function getDefaultCounterpart(language: LangCode): LangCode {
  return language === "en" ? "es" : "en";
}

/** `autoReplacement` becomes the target when the source is Auto, which a target cannot be. */
export function swapLanguages({ source, target }: LanguagePair, autoReplacement: LangCode): LanguagePair {
  const nextTarget = source === "auto" ? autoReplacement : source;
  return { source: target, target: nextTarget === target ? getDefaultCounterpart(target) : nextTarget };
}
