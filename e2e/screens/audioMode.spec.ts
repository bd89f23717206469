import type { Page } from "@playwright/test";
import { getCommandNames } from "../../src/audioMode/matching/vocabulary";
import { signIn } from "../support/accounts";
import { enableMicrophoneInput, tapAudioMode, typeUtterance } from "../support/audioMode";
import { expect, test } from "../support/fixtures";
import { mockTranslations } from "../support/mockTranslations";

/** Gives the browser a French voice that never finishes, which holds the speaking state. */
async function prolongFrenchSpeech(page: Page): Promise<void> {
  await page.addInitScript(() => {
    Object.assign(speechSynthesis, { getVoices: () => [{ lang: "fr", localService: true }], speak: () => {} });
    Object.assign(window, { SpeechSynthesisUtterance: class {} });
  });
}

test.beforeEach(({ page, language }) => signIn(page, { homeLanguage: language, audioMode: true }));

test("audio mode hearing a command", async ({ page, t, checkScreen }) => {
  await enableMicrophoneInput(page);
  await page.route("**/transcriptions", () => {});
  await page.goto("/");
  await expect(page.getByText(t("audioMode.states.listening.caption"))).toBeVisible();
  await checkScreen("audio-mode-listening");

  await expect(page.getByText(t("audioMode.states.working.hint"))).toBeVisible();
  await checkScreen("audio-mode-working");

  await tapAudioMode(page, t);
  await expect(page.getByText(t("audioMode.states.idle.caption"))).toBeVisible();
  await checkScreen("audio-mode-idle");
});

test("audio mode speaking a translation", async ({ page, t, language, checkScreen }) => {
  const translatedText = "Bonne chance aujourd’hui\u00a0! Appelle-moi quand tu as fini.";
  await mockTranslations(page, [{ translatedText }]);
  await prolongFrenchSpeech(page);
  await page.goto("/");
  await expect(page.getByRole("textbox")).toBeVisible();
  await checkScreen("audio-mode-typed-input");

  await typeUtterance(page, `${getCommandNames(language).translate} ${t("languages.fr")}`);
  await typeUtterance(page, "Good luck today! Call me when you’re done.");
  await expect(page.getByText("Bonne chance")).toBeVisible();
  await checkScreen("audio-mode-speaking");
});

test("audio mode with the camera open", async ({ page, t, language, checkScreen }) => {
  await page.goto("/");

  await typeUtterance(page, getCommandNames(language).readDocument ?? "");

  await expect(page.getByText(t("audioMode.document.takePicture"), { exact: true })).toBeVisible();
  await checkScreen("audio-mode-camera");
});

test.describe("with the microphone denied", () => {
  test.use({ permissions: [] });

  test("audio mode", async ({ page, t, checkScreen }) => {
    await enableMicrophoneInput(page);
    await page.goto("/");

    await expect(page.getByText(t("audioMode.states.waiting.hint"))).toBeVisible();
    await checkScreen("audio-mode-menu");
  });
});
