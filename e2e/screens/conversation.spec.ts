import { NATIVE_LANGUAGE_NAMES } from "../../src/i18n/languages";
import { signIn } from "../support/accounts";
import { expect, test } from "../support/fixtures";
import { getButton, holdTalkButton } from "../support/interactions";
import { mockTranslations } from "../support/mockTranslations";

const TRANSLATIONS = [
  { translatedText: "Nhà ga ở đâu?" },
  { translatedText: "Tìm ra nó dễ lắm.", idiomNote: "“A piece of cake” nghĩa là rất dễ." },
];

test.beforeEach(async ({ page, language }) => {
  await signIn(page, { homeLanguage: language });
  await page.goto("/conversation");
});

test("conversation", async ({ page, t, checkScreen }) => {
  await mockTranslations(page, TRANSLATIONS);
  await page.getByRole("button", { name: t("conversation.otherLanguage") }).click();
  await checkScreen("conversation-languages");

  await page.getByRole("button", { name: NATIVE_LANGUAGE_NAMES.vi }).click();
  await holdTalkButton(getButton(page, t("conversation.speakOwnLanguage")));
  await checkScreen("conversation-recording");

  await page.mouse.up();
  await getButton(page, t("translation.type")).click();
  await expect(page.getByRole("textbox")).toBeFocused();
  await page.getByRole("textbox").fill("Finding it was a piece of cake.");
  await checkScreen("conversation-typing");

  await getButton(page, t("translation.translate")).click();
  await expect(page.getByText("Tìm ra nó dễ lắm.")).toHaveCount(2);
  await checkScreen("conversation");

  await getButton(page, t("conversation.transcript")).click();
  await checkScreen("conversation-transcript");
});

test.describe("with the microphone denied", () => {
  test.use({ permissions: [] });

  test("conversation", async ({ page, t, checkScreen }) => {
    await expect(page.getByText(t("microphone.denied"))).toBeVisible();
    await checkScreen("conversation-microphone-denied");
  });
});
