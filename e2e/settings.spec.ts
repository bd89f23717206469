import { callApi, signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { getButton } from "./support/interactions";

test("signing out revokes the token", async ({ page, t }) => {
  const account = await signIn(page);
  await page.goto("/settings");

  await getButton(page, t("settings.signOut")).click();

  await expect(getButton(page, t("signIn.submit"))).toBeVisible();
  await expect(callApi(page, account, "GET", "/profile")).rejects.toThrow("401");
});

test("the email of a deleted account starts a new one", async ({ page, t }) => {
  const { profile } = await signIn(page);
  await page.goto("/settings");
  await getButton(page, t("settings.deleteAccount")).click();
  await getButton(page, t("settings.deleteConfirm")).click();
  await expect(getButton(page, t("signIn.submit"))).toBeVisible();

  const newAccount = await signIn(page, { email: profile.email });

  expect(newAccount.profile.id).not.toBe(profile.id);
});
