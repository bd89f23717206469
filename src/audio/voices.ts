import { getLocales } from "expo-localization";
import type { SpeechOptions, Voice } from "expo-speech";
import { Platform } from "react-native";
import type { LangCode } from "../api/types";
import { getLanguageSubtag } from "../i18n/languages";
import { getServices } from "../services/services";
import { waitForTimeout } from "./waitForTimeout";

export type VoiceOptions = Pick<SpeechOptions, "language" | "voice">;

const VOICE_LIST_RETRY_DELAY_MS = 300;
/** Used when the device's own locales name no region for the language. zh-HK voices speak Cantonese. */
const DEFAULT_LOCALE_TAGS = ["en-US", "nl-NL", "fr-FR", "de-DE", "es-ES", "pt-PT", "zh-CN", "zh-TW"];

/** Lists the device's voices for `language`. */
export async function listVoices(language: LangCode): Promise<Voice[]> {
  const { speech } = getServices();
  let voices = await speech.getAvailableVoicesAsync();
  if (voices.length === 0) {
    // The list is empty while Android's speech engine is starting.
    await waitForTimeout(VOICE_LIST_RETRY_DELAY_MS);
    voices = await speech.getAvailableVoicesAsync();
  }
  // Android's "network" voices fail offline and send the text to the engine's vendor.
  const localVoices = voices.filter((voice) => !voice.identifier.endsWith("-network"));
  return localVoices.filter((voice) => getLanguageSubtag(voice.language) === language);
}

/** Resolves to null when the device has no voice for `language`, where expo-speech would use another language's. */
export async function resolveVoiceOptions(language: LangCode, voiceId?: string): Promise<VoiceOptions | null> {
  const voices = await listVoices(language);
  if (voices.some((voice) => voice.identifier === voiceId)) return { language, voice: voiceId };

  const voice = selectDefaultVoice(voices);
  if (!voice) return null;
  // Given only a locale, iOS uses the voice chosen in its settings instead of one of its novelty voices.
  return Platform.OS === "ios" ? { language: voice.language } : { language, voice: voice.identifier };
}

function selectDefaultVoice(voices: Voice[]): Voice | undefined {
  const localeTags = [...getLocales().map((locale) => locale.languageTag), ...DEFAULT_LOCALE_TAGS];
  const regionalVoices = localeTags.flatMap((tag) => voices.filter((voice) => voice.language === tag));
  return regionalVoices[0] ?? voices[0];
}
