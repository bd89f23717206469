import { Platform } from "react-native";
import { getProfile } from "../api/account";
import type { LangCode } from "../api/types";
import { useScreenReader } from "../audio/screenReader";
import { resolveVoiceOptions } from "../audio/voices";
import { getTranslator } from "../i18n/i18n";
import type { Passage } from "./dialogue/dialogue";

const VOICE_SETTINGS_PATH = Platform.select({
  ios: "Accessibility, then Spoken Content or Read and Speak, then Voices",
  default: "Accessibility, then Text-to-speech output, then the engine’s settings, then Install voice data",
});

export async function resolvePromptLanguage(): Promise<LangCode> {
  const { homeLanguage, voiceId } = getProfile();
  if (useScreenReader.getState().isEnabled) return homeLanguage;
  const voiceOptions = await resolveVoiceOptions(homeLanguage, voiceId).catch(() => null);
  return voiceOptions ? homeLanguage : "en";
}

/** This text is in no catalog, because it is only ever spoken in English. */
export function buildMissingVoiceNotice(homeLanguage: LangCode): Passage {
  const name = getTranslator("en")(`languages.${homeLanguage}`);
  return {
    text: `This phone has no ${name} voice, so I will speak English. To install one, open the phone’s settings and choose ${VOICE_SETTINGS_PATH}. If ${name} is not listed, install a speech app that has it, such as eSpeak.`,
    language: "en",
  };
}
