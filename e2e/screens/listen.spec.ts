import type { Page } from "@playwright/test";
import type { LangCode } from "../../src/api/types";
import { buildUtterance } from "../../test/factories";
import { signIn } from "../support/accounts";
import { expect, test } from "../support/fixtures";
import { getButton } from "../support/interactions";
import { playSentences, SENTENCES_PER_MINUTE, startListening } from "../support/listen";

const LAST_MINUTE = "The night shift starts an hour later from March.";
const OVERVIEW = "Orders are up. Two new packing lines open in February, and everyone gets a day of safety training.";
const MEETING_LINES = [
  { sourceText: "De bustijden worden daarop aangepast.", translatedText: "The bus times will change to match." },
  {
    sourceText: "We hebben het nieuwe rooster bijna onder de knie.",
    translatedText: "We have almost mastered the new rota.",
    idiomNote: "“Under the knee” means to have mastered something.",
  },
  {
    sourceText: "Je loon voor de nachturen blijft gelijk.",
    translatedText: "Your pay for the night hours stays the same.",
  },
  {
    sourceText: "Laat het je teamleider uiterlijk vrijdag weten als dit een probleem is.",
    translatedText: "Tell your team lead by Friday if this is a problem for you.",
  },
];

/** Replaces the fake engine's one sentence with text of a realistic length. */
async function mockMeetingText(page: Page, targetLang: LangCode): Promise<void> {
  await page.route("**/chunks", async (route) => {
    const chunk = await (await route.fetch()).json();
    const line = MEETING_LINES[chunk.number % MEETING_LINES.length];
    await route.fulfill({ json: { ...chunk, utterance: buildUtterance({ ...line, sourceLang: "nl", targetLang }) } });
  });
  await page.route("**/{summary,stop}", async (route) => {
    const session = await (await route.fetch()).json();
    await route.fulfill({ json: { ...session, overview: OVERVIEW, latestSummary: { text: LAST_MINUTE } } });
  });
}

test.beforeEach(async ({ page, language }) => {
  await signIn(page, { homeLanguage: language });
  await page.goto("/listen");
});

test.afterEach(({ page }) => page.unrouteAll({ behavior: "ignoreErrors" }));

test("listen before any speech", async ({ page, t, checkScreen }) => {
  await page.route("**/chunks", (route) => route.fulfill({ json: { status: "silent" } }));
  await expect(getButton(page, t("listen.start"))).toBeVisible();
  await checkScreen("listen-setup");

  await startListening(page, t, "nl");
  await checkScreen("listen-waiting");

  await getButton(page, t("speech.stop")).click();
  await expect(page.getByText(t("listen.nothingHeardTitle"))).toBeVisible();
  await checkScreen("listen-nothing-heard");
});

test("listen during a meeting", async ({ page, t, language, checkScreen }) => {
  await mockMeetingText(page, language);
  await startListening(page, t, "nl");
  await playSentences(page, SENTENCES_PER_MINUTE);
  await expect(page.getByText(LAST_MINUTE)).toBeVisible();
  await checkScreen("listen-live");

  await getButton(page, t("listen.pause")).click();
  await getButton(page, t("listen.showOriginal")).click();
  await checkScreen("listen-paused");

  await getButton(page, t("common.back")).click();
  await checkScreen("listen-leave");
  await getButton(page, t("listen.leaveCancel")).click();

  await getButton(page, t("speech.stop")).click();
  await expect(getButton(page, t("listen.openInHistory"))).toBeVisible();
  await checkScreen("listen-saved");
});

test("listen while interrupted", async ({ page, t, checkScreen }) => {
  await startListening(page, t, "nl");
  await getButton(page, t("listen.pause")).click();
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error("the microphone is in use"));
  });

  await getButton(page, t("listen.resume")).click();
  await expect(page.getByText(t("listen.interrupted"))).toBeVisible();
  await checkScreen("listen-interrupted");

  await page.route("**/stop", () => {});
  await getButton(page, t("speech.stop")).click();
  await expect(page.getByText(t("listen.line.interrupted"))).toBeVisible();
  await checkScreen("listen-saving");
});

test("listen offline", async ({ page, context, t, checkScreen }) => {
  await startListening(page, t, "nl");
  await context.setOffline(true);
  await playSentences(page, 1);
  await expect(page.getByText(t("listen.delayed"))).toBeVisible();
  await checkScreen("listen-offline");

  await getButton(page, t("speech.stop")).click();
  await expect(getButton(page, t("common.done"))).toBeVisible();
  await checkScreen("listen-offline-stopped");
});

test.describe("with the microphone denied", () => {
  test.use({ permissions: [] });

  test("listen", async ({ page, t, checkScreen }) => {
    await expect(page.getByRole("link", { name: t("common.openSettings") })).toBeVisible();
    await checkScreen("listen-microphone-denied");
  });
});
