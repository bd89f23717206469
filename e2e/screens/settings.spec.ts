import { callApi, signIn } from "../support/accounts";
import { expect, test } from "../support/fixtures";
import { getButton } from "../support/interactions";

test("settings", async ({ page, t, language, checkScreen }) => {
  const account = await signIn(page, { displayName: "Sanne", homeLanguage: language });
  await callApi(page, account, "POST", "/rooms", { name: "Family" });
  await callApi(page, account, "POST", "/rooms", { name: "Lisbon trip" });
  await page.goto("/settings");
  await getButton(page, t("settings.faster")).click();
  await checkScreen("settings");

  await page.getByRole("button", { name: "Sanne" }).click();
  await expect(page.getByRole("textbox")).toBeFocused();
  await page.getByRole("textbox").fill("Maria Wilhelmina van der Meulen-Bakkerij");
  await checkScreen("settings-name");

  await getButton(page, t("common.save")).click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await checkScreen("settings-long-name");

  await getButton(page, t("settings.deleteAccount")).click();
  await checkScreen("settings-delete-account");
});
