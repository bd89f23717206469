import { NATIVE_LANGUAGE_NAMES } from "../src/i18n/languages";
import { signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { getButton, recordSpeech } from "./support/interactions";

test("shows and speaks a turn in the other language", { tag: "@acceptance-2" }, async ({ page, t, speech }) => {
  await signIn(page);
  await page.goto("/conversation");
  await page.getByRole("button", { name: t("conversation.otherLanguage") }).click();
  await page.getByRole("button", { name: NATIVE_LANGUAGE_NAMES.vi }).click();

  await recordSpeech(getButton(page, t("conversation.speakOwnLanguage")));

  await expect.poll(() => speech).toContain("vi: [vi] Where is the station?");
  await getButton(page, t("conversation.transcript")).click();
  await expect(page.getByRole("dialog").getByText("[vi] Where is the station?")).toHaveCount(1);
});
