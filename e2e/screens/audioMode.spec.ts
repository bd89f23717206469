import type { Page } from "@playwright/test";
import { signIn } from "../support/accounts";
import { enableMicrophoneInput, tapAudioMode, typeUtterance } from "../support/audioMode";
import { expect, test } from "../support/fixtures";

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

test("audio mode speaking a translation", async ({ page, checkScreen }) => {
  await prolongFrenchSpeech(page);
  await page.goto("/");
  await expect(page.getByRole("textbox")).toBeVisible();
  await checkScreen("audio-mode-typed-input");

  await typeUtterance(page, "translate to French");
  await typeUtterance(page, "Good luck today! Call me when you’re done.");
  await expect(page.getByText("[fr] Good luck today!")).toBeVisible();
  await checkScreen("audio-mode-speaking");
});

test("audio mode with the camera open", async ({ page, t, checkScreen }) => {
  await page.goto("/");

  await typeUtterance(page, "read document");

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
