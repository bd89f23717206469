import { signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { getButton, translateTypedText } from "./support/interactions";

test("a saved translation is found by its text", async ({ page, t }) => {
  await signIn(page);
  await page.goto("/voice");
  await translateTypedText(page, t, "Could you please tell me the quickest way to the harbour?");
  await getButton(page, t("common.save")).click();
  await expect(getButton(page, t("common.saved"))).toBeVisible();
  await page.goto("/history");
  await page.getByRole("textbox").fill("airport");
  await expect(page.getByText(t("history.noMatchesTitle"))).toBeVisible();

  await page.getByRole("textbox").fill("HARBOUR");

  await expect(page.getByRole("button", { name: /^Could you please/ })).toBeVisible();
});

test("a saved photo opens offline without having been opened", async ({ page, context, t }) => {
  await signIn(page, { email: "sanne@example.com" });
  await page.goto("/");
  await page.waitForFunction(() => localStorage.getItem("tolka.offlineSessions")?.includes('"type":"photo"'));

  await context.setOffline(true);
  await getButton(page, t("home.history")).click();
  await page.getByRole("button", { name: `, ${t("home.photo.title")},` }).click();

  await expect(page.getByRole("tab", { name: t("photo.views.original") })).toBeVisible();
  await expect(page.locator("img")).not.toHaveJSProperty("naturalWidth", 0);
});
