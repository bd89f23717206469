import { signIn } from "../support/accounts";
import { API_URL } from "../support/environment";
import { expect, test } from "../support/fixtures";
import { getButton } from "../support/interactions";

const SEEDED_TITLES = {
  listen: "Warehouse meeting",
  conversation: "Asking the way",
  voice: "At the pharmacy",
  photo: "Lunch in Lyon",
};

test("history without sessions", async ({ page, t, language, checkScreen }) => {
  await signIn(page, { homeLanguage: language });
  await page.goto("/history");
  await expect(page.getByText(t("history.emptyTitle"))).toBeVisible();
  await checkScreen("history-empty");

  await page.goto("/history/00000000-0000-4000-8000-000000000000");
  await expect(page.getByText(t("errors.not_found"))).toBeVisible();
  await checkScreen("history-session-error");
});

test.describe("with saved sessions", () => {
  test.beforeEach(async ({ page, language }) => {
    const { profile } = await signIn(page, { email: "sanne@example.com" });
    // Tests in other languages share this login, so its language changes only in this browser.
    await page.route(`${API_URL}/profile`, (route) => route.fulfill({ json: { ...profile, homeLanguage: language } }));
    await page.goto("/history");
  });

  test("history list", async ({ page, t, checkScreen }) => {
    const actionsButton = getButton(page, t("history.actions", { title: SEEDED_TITLES.listen }));
    await expect(actionsButton).toBeVisible();
    await checkScreen("history");

    await actionsButton.click();
    await checkScreen("history-actions");

    await getButton(page, t("history.delete")).click();
    await checkScreen("history-delete");

    await getButton(page, t("common.cancel")).click();
    await page.getByRole("textbox").fill("airport");
    await expect(page.getByText(t("history.noMatchesTitle"))).toBeVisible();
    await checkScreen("history-no-matches");
  });

  test("saved sessions", async ({ page, t, checkScreen }) => {
    for (const [type, title] of Object.entries(SEEDED_TITLES)) {
      await page.getByText(title).click();
      await expect(page.getByText(t("speech.readAloud"))).toBeVisible();
      await checkScreen(`history-${type}`);
      await getButton(page, t("common.back")).click();
    }
  });
});
