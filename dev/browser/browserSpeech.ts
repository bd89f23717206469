import { VoiceQuality } from "expo-speech";
import { LANG_CODES } from "../../src/i18n/languages";
import type { DeviceServices } from "../../src/services/services";

const SILENT_SPEECH_DURATION_MS = 400;

/** Logs all speech, and speaks it when the browser has a voice for the language. Headless Chromium has none. */
export const browserSpeech: DeviceServices["speech"] = {
  async getAvailableVoicesAsync() {
    return LANG_CODES.map((language) => ({
      identifier: `browser-${language}`,
      name: "Browser voice",
      language,
      quality: VoiceQuality.Default,
    }));
  },
  speak(text, { language = "en", rate = 1, onStart, onDone, onStopped }) {
    console.info(`[speech] ${language}: ${text}`);
    onStart?.();

    const voice = speechSynthesis
      .getVoices()
      .find(({ lang, localService }) => localService && lang.startsWith(language));
    if (!voice) {
      setTimeout(() => onDone?.(), SILENT_SPEECH_DURATION_MS);
      return;
    }
    speechSynthesis.speak(
      Object.assign(new SpeechSynthesisUtterance(text), { voice, rate, onend: onDone, onerror: onStopped }),
    );
  },
  async stop() {
    speechSynthesis.cancel();
  },
};
