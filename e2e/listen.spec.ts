import type { Page } from "@playwright/test";
import type { Schemas } from "../src/api/types";
import { type Account, callApi, signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { getButton } from "./support/interactions";
import { playSentences, SENTENCES_PER_MINUTE, startListening } from "./support/listen";

const TRANSLATION = "[es] Where is the station?";

let account: Account;
let sessionId: string;

test.use({ language: "es" });

test.beforeEach(async ({ page, t }) => {
  account = await signIn(page, { homeLanguage: "es" });
  await page.goto("/listen");
  const startRequest = page.waitForRequest("**/listen-sessions");
  await startListening(page, t, "en");
  sessionId = (await startRequest).postDataJSON().id;
  await playSentences(page, 1);
  await expect(page.getByText(TRANSLATION).first()).toBeVisible();
});

function fetchSavedSession(page: Page): Promise<Schemas["SessionDetail"]> {
  return callApi(page, account, "GET", `/sessions/${sessionId}`);
}

async function playMinute(page: Page): Promise<Schemas["ListenSession"]> {
  const summaryResponse = page.waitForResponse("**/summary", { timeout: 60_000 });
  for (let index = 0; index < SENTENCES_PER_MINUTE; index++) {
    await Promise.all([page.waitForResponse("**/chunks"), playSentences(page, 1)]);
  }
  return (await summaryResponse).json();
}

test("summarizes each minute in Spanish and saves to History", { tag: "@acceptance-8" }, async ({ page, t }) => {
  const firstMinute = await playMinute(page);
  await expect(page.getByText(t("listen.lastMinute"))).toBeVisible();
  const secondMinute = await playMinute(page);

  expect(secondMinute.latestSummary?.id).not.toBe(firstMinute.latestSummary?.id);
  expect([firstMinute.latestSummary?.text, secondMinute.latestSummary?.text]).toEqual([TRANSLATION, TRANSLATION]);
  await expect(page.getByText(String(secondMinute.overview))).toBeVisible();

  await getButton(page, t("speech.stop")).click();

  await expect(page.getByText(t("translation.savedToHistory"))).toBeVisible();
  await page.goto("/history");
  await expect(page.getByText(TRANSLATION)).toBeVisible();
});

test("completes the transcript of a session that was stopped offline", async ({ page, context, t }) => {
  await context.setOffline(true);
  await playSentences(page, SENTENCES_PER_MINUTE);
  await getButton(page, t("speech.stop")).click();
  await expect(page.getByText(t("listen.queued"))).toBeVisible();

  await context.setOffline(false);

  await expect(page.getByText(t("translation.savedToHistory"))).toBeVisible();
  const { listenChunks } = await fetchSavedSession(page);
  expect(listenChunks.filter((chunk) => chunk.utterance).length).toBeGreaterThan(SENTENCES_PER_MINUTE);
  expect(listenChunks.map((chunk) => chunk.number)).toEqual([...listenChunks.keys()]);
});

test("uploads the queue of a killed app at the next start", async ({ page, t }) => {
  await page.route("**/chunks", (route) => route.abort());
  await playSentences(page, 3);
  await expect(page.getByText(t("listen.delayed"))).toBeVisible();
  await page.goto("about:blank");
  await page.unrouteAll();

  await page.goto("/");

  await expect(page.getByText(t("translation.savedToHistory"))).toBeVisible();
  const { listenChunks } = await fetchSavedSession(page);
  expect(listenChunks.filter((chunk) => chunk.utterance).length).toBeGreaterThanOrEqual(4);
});

test.describe("a transcript longer than the screen", () => {
  const TIME_IN_SECOND_MINUTE = /^1:\d\d$/;

  test.beforeEach(async ({ page }) => {
    await playSentences(page, SENTENCES_PER_MINUTE + 6);
  });

  test("follows the newest line", async ({ page, t }) => {
    await getButton(page, t("speech.stop")).click();

    await expect(page.getByText(t("translation.savedToHistory"))).toBeVisible();
    await expect(page.getByText(TIME_IN_SECOND_MINUTE).last()).toBeInViewport();
    await expect(page.getByText("0:00", { exact: true })).not.toBeInViewport();
  });

  test("stays where the user has scrolled to", async ({ page, t }) => {
    const firstLine = page.getByText("0:00", { exact: true });
    await expect(firstLine).not.toBeInViewport();
    await page.mouse.move(200, 700);
    await expect(async () => {
      await page.mouse.wheel(0, -5000);
      await expect(firstLine).toBeInViewport({ timeout: 1000 });
      await expect(getButton(page, t("listen.goToNewest"))).toBeVisible({ timeout: 1000 });
    }).toPass();

    await playSentences(page, 3);
    await getButton(page, t("speech.stop")).click();

    await expect(page.getByText(t("translation.savedToHistory"))).toBeVisible();
    await expect(firstLine).toBeInViewport();
  });
});
