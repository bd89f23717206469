import type { Page } from "@playwright/test";
import type { Schemas } from "../../src/api/types";
import type { PhotoScan } from "../../src/photo/scans";
import { callApi, signIn } from "../support/accounts";
import { expect, test } from "../support/fixtures";
import { getButton } from "../support/interactions";
import { choosePhoto, DARK_IMAGE_PATH } from "../support/photos";

/** The seeded menu, which has natural translations in place of the fake engine's. */
let demoScan: PhotoScan;

/** Answers the upload with the demo scan and never answers a poll, which holds the screen in one state. */
async function mockScan(page: Page, changes: Partial<PhotoScan> = {}, translatedCount = Infinity): Promise<void> {
  const blocks = demoScan.blocks.map((block, index) =>
    index < translatedCount ? block : { ...block, translated: null },
  );
  await page.route("**/scans", (route) => route.fulfill({ json: { ...demoScan, blocks, ...changes } }));
  await page.route("**/scans/*", () => {});
}

test.beforeEach(async ({ page, language }) => {
  const demoAccount = await signIn(page, { email: "sanne@example.com" });
  const list = await callApi<{ results: [Schemas["Session"]] }>(page, demoAccount, "GET", "/sessions?search=canard");
  const detail = await callApi<{ scans: [PhotoScan] }>(page, demoAccount, "GET", `/sessions/${list.results[0].id}`);
  [demoScan] = detail.scans;
  await signIn(page, { homeLanguage: language });
  await page.goto("/photo");
});

test("photo camera", async ({ page, t, checkScreen }) => {
  await expect(getButton(page, t("photo.takePhoto"))).toBeEnabled();
  await checkScreen("photo-camera");

  await choosePhoto(page, t, DARK_IMAGE_PATH);
  await expect(page.getByText(t("photo.noText"))).toBeVisible();
  await checkScreen("photo-no-text");
});

test("photo before a result", async ({ page, context, t, checkScreen }) => {
  await expect(getButton(page, t("photo.takePhoto"))).toBeEnabled();
  await context.setOffline(true);
  await choosePhoto(page, t);
  await expect(getButton(page, t("common.retry"))).toBeVisible();
  await checkScreen("photo-offline");

  await context.setOffline(false);
  await mockScan(page, { status: "recognizing", blocks: [] });
  await getButton(page, t("common.retry")).click();
  await checkScreen("photo-recognizing");
});

test("photo result", async ({ page, t, checkScreen }) => {
  await mockScan(page);
  await choosePhoto(page, t);
  await expect(page.getByText("Onion soup")).toBeVisible();
  await checkScreen("photo-translated");

  await page.getByText("Slow-cooked duck").click({ force: true });
  await expect(page.getByRole("dialog")).toBeVisible();
  await checkScreen("photo-block");

  await getButton(page, t("common.close")).click();
  await page.getByRole("tab", { name: t("photo.views.original") }).click();
  await checkScreen("photo-original");

  await page.getByRole("tab", { name: t("photo.views.text"), exact: true }).click();
  await checkScreen("photo-text");

  await page.getByRole("tab", { name: t("photo.views.translated") }).click();
  await getButton(page, t("speech.readAloud")).click();
  await checkScreen("photo-reading");
});

test("photo during translation", async ({ page, t, checkScreen }) => {
  await mockScan(page, { status: "translating" }, 3);
  await choosePhoto(page, t);
  await expect(page.getByText("Onion soup")).toBeVisible();
  await checkScreen("photo-translating");
});

test("photo with a failed translation", async ({ page, t, checkScreen }) => {
  await mockScan(page, { status: "failed", errorCode: "engine_unavailable" }, 3);
  await choosePhoto(page, t);
  await page.getByRole("tab", { name: t("photo.views.text"), exact: true }).click();
  await checkScreen("photo-failed");
});

test("photo with an uncertain language", async ({ page, t, checkScreen }) => {
  await mockScan(page, { status: "language_uncertain", sourceLang: null, candidateLangs: ["fr", "ca", "it"] }, 0);
  await choosePhoto(page, t);
  await expect(page.getByRole("dialog")).toBeVisible();
  await checkScreen("photo-language-uncertain");
});

test.describe("with the camera denied", () => {
  test.use({ permissions: [] });

  test("photo", async ({ page, t, checkScreen }) => {
    await expect(page.getByText(t("photo.cameraDenied"))).toBeVisible();
    await checkScreen("photo-camera-denied");
  });
});
