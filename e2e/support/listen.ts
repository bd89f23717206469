import { expect, type Page } from "@playwright/test";
import type { TFunction } from "i18next";
import { PCM_BUFFER_EVENT } from "../../dev/constants";
import type { LangCode } from "../../src/api/types";
import { buildSentence, SAMPLE_RATE_HZ } from "../../test/audioSamples";
import { getButton } from "./interactions";

export const SENTENCES_PER_MINUTE = 12;

/** Resolves once the microphone has delivered its first second. */
export async function startListening(page: Page, t: TFunction, sourceLang: LangCode): Promise<void> {
  await page.getByRole("combobox", { name: t("listen.speakerLanguage") }).selectOption(sourceLang);
  await getButton(page, t("listen.start")).click();
  await expect(page.getByRole("timer")).toHaveText(/[1-9]/);
}

/** A session's clock is its audio, so this advances it by five seconds a sentence without waiting. */
export async function playSentences(page: Page, sentenceCount: number): Promise<void> {
  const sentence = Buffer.from(buildSentence(60_000 / SENTENCES_PER_MINUTE).buffer).toString("base64");
  await page.evaluate(
    (playback) => {
      const bytes = Uint8Array.from(atob(playback.sentence), (character) => character.charCodeAt(0));
      const detail = { samples: new Float32Array(bytes.buffer), sampleRate: playback.sampleRate };
      for (let index = 0; index < playback.sentenceCount; index++) {
        dispatchEvent(new CustomEvent(playback.eventName, { detail }));
      }
    },
    { sentence, sentenceCount, sampleRate: SAMPLE_RATE_HZ, eventName: PCM_BUFFER_EVENT },
  );
}
