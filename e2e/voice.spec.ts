import { REQUEST_TIMEOUT_MS } from "../src/api/limits";
import { signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { getButton, recordSpeech, translateTypedText } from "./support/interactions";

const FAKE_IDIOM_NOTE = "This is a figure of speech, translated by its meaning.";

test.beforeEach(async ({ page }) => {
  await signIn(page);
  await page.goto("/voice");
});

test("shows and speaks the note of an idiom", { tag: "@acceptance-3" }, async ({ page, t, speech }) => {
  await page.getByRole("combobox", { name: t("translation.sourceLanguage") }).selectOption("en");
  await page.getByRole("combobox", { name: t("translation.targetLanguage") }).selectOption("de");

  // The fake engine transcribes every clip as the same sentence, so the idiom is typed.
  await translateTypedText(page, t, "It's raining cats and dogs.");

  await expect(page.getByText("[de] It's raining cats and dogs.")).toBeVisible();
  await expect(page.getByText(FAKE_IDIOM_NOTE)).toBeVisible();
  await expect.poll(() => speech.slice(-2)).toEqual(["de: [de] It's raining cats and dogs.", `de: ${FAKE_IDIOM_NOTE}`]);
});

test("detects the language of speech", async ({ page, t }) => {
  await recordSpeech(getButton(page, t("talk.speak")));

  await expect(page.getByText(t("voice.detected", { language: t("languages.en") }))).toBeVisible();
});

test("offers Retry when the server does not answer in time", async ({ page, t }) => {
  await page.route("**/utterances", () => {});

  await translateTypedText(page, t, "Is this seat free?");

  await expect(page.getByText(t("errors.timeout"))).toBeVisible({ timeout: 2 * REQUEST_TIMEOUT_MS });
  await expect(getButton(page, t("common.retry"))).toBeVisible();
});

test.describe("with the microphone denied", () => {
  test.use({ permissions: [] });

  test("offers a text field and a Settings link", { tag: "@acceptance-12" }, async ({ page, t }) => {
    await expect(page.getByRole("textbox", { name: t("translation.text") })).toBeVisible();
    await expect(page.getByRole("link", { name: t("common.openSettings") })).toBeVisible();
  });
});
