import { createEmailAddress, readSignInCode } from "../support/accounts";
import { expect, test } from "../support/fixtures";
import { getButton } from "../support/interactions";

test("sign-in, code and profile setup", async ({ page, t, checkScreen }) => {
  const email = createEmailAddress();
  await page.goto("/");
  await expect(page.getByRole("heading", { name: t("signIn.title") })).toBeVisible();
  await checkScreen("sign-in");

  await getButton(page, t("signIn.submit")).click();
  await expect(page.getByText(t("signIn.invalidEmail"))).toBeVisible();
  await checkScreen("sign-in-invalid");

  await page.getByRole("textbox").fill(email);
  await getButton(page, t("signIn.submit")).click();
  await page.getByRole("textbox", { name: t("verifyCode.code") }).fill("481902");
  await expect(page.getByText(t("errors.invalid_code"))).toBeVisible();
  await checkScreen("code-refused");

  await page.getByRole("textbox").fill(readSignInCode(email));
  await page.getByRole("textbox", { name: t("profileSetup.name") }).fill("Sanne");
  await checkScreen("profile-setup");

  await getButton(page, t("profileSetup.submit")).click();
  await expect(getButton(page, t("home.history"))).toBeVisible();
  await checkScreen("home");
});

test("unknown link", async ({ page, t, checkScreen }) => {
  await page.goto("/unknown");
  await expect(page.getByText(t("notFound.title"))).toBeVisible();
  await checkScreen("not-found");
});

test("unreadable token", async ({ page, t, checkScreen }) => {
  await page.addInitScript(() => {
    const readItem = localStorage.getItem.bind(localStorage);
    Storage.prototype.getItem = (key) => {
      if (key === "tolka.token") throw new Error("the keychain is locked");
      return readItem(key);
    };
  });
  await page.goto("/");
  await expect(getButton(page, t("common.retry"))).toBeVisible();
  await checkScreen("startup-error");
});
