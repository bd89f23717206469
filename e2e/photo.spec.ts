import type { Locator, Page } from "@playwright/test";
import type { Schemas } from "../src/api/types";
import { type Account, callApi, signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { getButton } from "./support/interactions";
import { choosePhoto, TRANSPARENT_IMAGE_PATH } from "./support/photos";

const MENU_WIDTH_PIXELS = 900;
/** The centre of each printed line, in pixels of the menu image. */
const MENU_LINES = [
  { text: "[en] Menu du jour", x: 439, y: 288 },
  { text: "[en] Soupe à l'oignon 9 €", x: 443, y: 395 },
  { text: "[en] Confit de canard 21 €", x: 447, y: 500 },
  { text: "[en] Moules-frites 18 €", x: 450, y: 605 },
  { text: "[en] Bœuf bourguignon 24 €", x: 454, y: 710 },
  { text: "[en] Tarte aux pommes 8 €", x: 458, y: 815 },
  { text: "[en] Mousse au chocolat 7 €", x: 461, y: 920 },
];

let account: Account;

function getBounds(locator: Locator): Promise<DOMRect> {
  return locator.evaluate((element) => element.getBoundingClientRect());
}

async function expectBoxesOnMenuLines(page: Page): Promise<void> {
  const image = await getBounds(page.locator("img").last());
  const scale = MENU_WIDTH_PIXELS / image.width;
  for (const line of MENU_LINES) {
    const box = await getBounds(page.getByText(line.text.replace(/ \d+ €/, "")).locator(".."));
    expect((box.x + box.width / 2 - image.x) * scale).toBeCloseTo(line.x, -1);
    expect((box.y + box.height / 2 - image.y) * scale).toBeCloseTo(line.y, -1);
  }
}

test.beforeEach(async ({ page }) => {
  account = await signIn(page);
  await page.goto("/photo");
});

test("overlays a French menu and reads it in order", { tag: "@acceptance-4" }, async ({ page, t, speech }) => {
  await choosePhoto(page, t);
  await getButton(page, t("speech.readAloud")).click();

  await expectBoxesOnMenuLines(page);
  await expect.poll(() => speech.slice(-MENU_LINES.length)).toEqual(MENU_LINES.map(({ text }) => `en: ${text}`));
});

test.describe("on a touch screen", () => {
  test.use({ hasTouch: true });

  test("keeps the boxes aligned under pinch zoom", async ({ page, context, t }) => {
    await choosePhoto(page, t);
    const heading = page.getByText("[en] Menu du jour");
    const initialWidth = (await getBounds(heading)).width;
    const session = await context.newCDPSession(page);

    for (const [index, offset] of [20, 40, 60, 80, 120, 160].entries()) {
      const touchPoints = [195 - offset, 195 + offset].map((x) => ({ x, y: 420 }));
      await session.send("Input.dispatchTouchEvent", { type: index === 0 ? "touchStart" : "touchMove", touchPoints });
    }
    await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });

    await expect.poll(async () => (await getBounds(heading)).width).toBeGreaterThan(1.5 * initialWidth);
    await expect(() => expectBoxesOnMenuLines(page)).toPass();
  });
});

test("shows a tapped box with its original", async ({ page, t }) => {
  await choosePhoto(page, t);

  // The overlay takes no pointer events: the gesture detector below it finds the nearest box.
  await page.getByText("[en] Moules-frites").click({ force: true });

  await expect(page.getByRole("dialog").getByText("Moules-frites 18 €", { exact: true })).toBeVisible();
});

test("finds black text in a transparent PNG", async ({ page, t }) => {
  await choosePhoto(page, t, TRANSPARENT_IMAGE_PATH);

  await expect(page.getByText("[en] Menu du jour")).toBeVisible();
});

test("saves a camera photo to History", async ({ page, t }) => {
  await page.waitForFunction(() => document.querySelector("video")?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA);
  await getButton(page, t("photo.takePhoto")).click();

  await getButton(page, t("common.save")).click();

  await expect(getButton(page, t("common.saved"))).toBeVisible();
  const { results } = await callApi<{ results: Schemas["Session"][] }>(page, account, "GET", "/sessions");
  expect(results).toMatchObject([{ type: "photo", title: "[en] Menu du jour", pageCount: 1 }]);
});
