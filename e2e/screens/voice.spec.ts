import { signIn } from "../support/accounts";
import { expect, test } from "../support/fixtures";
import { getButton, holdTalkButton, translateTypedText } from "../support/interactions";
import { mockTranslations } from "../support/mockTranslations";

const TRANSLATION = {
  translatedText: "Il pleut très fort.",
  idiomNote: "«\u00a0Raining cats and dogs\u00a0» veut dire qu’il pleut à verse.",
};

test.beforeEach(async ({ page, language }) => {
  await signIn(page, { homeLanguage: language });
  await page.goto("/voice");
  await page.getByRole("combobox").last().selectOption("fr");
});

test("voice before a result", async ({ page, t, checkScreen }) => {
  await checkScreen("voice-empty");

  await holdTalkButton(getButton(page, t("talk.speak")));
  await checkScreen("voice-recording");

  await page.route("**/utterances", () => {});
  await page.mouse.up();
  await expect(page.getByText(t("common.working"))).toBeVisible();
  await checkScreen("voice-working");
});

test("voice result", async ({ page, context, t, checkScreen }) => {
  await context.setOffline(true);
  await translateTypedText(page, t, "It's raining cats and dogs.");
  await expect(getButton(page, t("common.retry"))).toBeVisible();
  await checkScreen("voice-offline");

  await context.setOffline(false);
  await mockTranslations(page, [TRANSLATION]);
  await getButton(page, t("common.retry")).click();
  await expect(getButton(page, t("speech.replay"))).toBeVisible();
  await checkScreen("voice-result");

  await getButton(page, t("voice.fullScreen")).click();
  await checkScreen("voice-full-screen");
});

test("voice with an uncertain language", async ({ page, t, checkScreen }) => {
  const json = { status: "language_uncertain", sourceText: "Gift", candidateLangs: ["en", "de", "nl"] };
  await page.route("**/utterances", (route) => route.fulfill({ json }));

  await translateTypedText(page, t, "Gift");

  await expect(page.getByRole("dialog")).toBeVisible();
  await checkScreen("voice-language-uncertain");
});

test.describe("with the microphone denied", () => {
  test.use({ permissions: [] });

  test("voice", async ({ page, checkScreen }) => {
    await page.getByRole("textbox").fill("Is this seat free?");
    await checkScreen("voice-microphone-denied");
  });
});
