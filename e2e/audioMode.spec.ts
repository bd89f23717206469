import type { Schemas } from "../src/api/types";
import { callApi, signIn } from "./support/accounts";
import { enableMicrophoneInput, typeUtterance } from "./support/audioMode";
import { expect, test } from "./support/fixtures";
import { getButton } from "./support/interactions";

test("reads a document aloud with no visual step", { tag: "@acceptance-9" }, async ({ page, t, speech }) => {
  await signIn(page);
  await page.goto("/settings");
  await page.getByRole("switch", { name: t("profileSetup.audioMode") }).click();

  await typeUtterance(page, "Read the document, please.");

  await expect.poll(() => speech, { timeout: 40_000 }).toContain(`en: ${t("audioMode.document.askNextPage")}`);
  expect(speech.slice(2, 6)).toEqual([
    `en: ${t("audioMode.document.instruction")}`,
    `en: ${t("audioMode.document.holdStill")}`,
    // The fake engine finds the same French text in every picture.
    "en: [en] Menu du jour",
    "en: [en] Soupe à l'oignon 9 €",
  ]);
});

test("joins through a link, hears a message and replies", async ({ page, t, speech }) => {
  const kasia = await signIn(page, { displayName: "Kasia", homeLanguage: "pl" });
  const room = await callApi<Schemas["Room"]>(page, kasia, "POST", "/rooms", { name: "Family" });
  await callApi(page, kasia, "PATCH", "/profile", { audioMode: true });
  await page.goto("/");
  for (const text of ["reply", "Dzień dobry", "yes"]) await typeUtterance(page, text);
  const getLastText = async (): Promise<string | undefined> =>
    (await callApi<Schemas["Room"][]>(page, kasia, "GET", "/rooms"))[0]?.lastMessage?.text;
  await expect.poll(getLastText).toBe("Dzień dobry");

  await signIn(page, { audioMode: true });
  await page.goto(`/join/${room.joinCode}`);
  for (const text of ["yes", "rooms", "family", "yes", "Good morning", "yes"]) {
    if (text === "rooms") await page.getByText(t("audioMode.states.idle.caption")).click();
    await typeUtterance(page, text);
  }

  await expect.poll(getLastText).toBe("Good morning");
  expect(speech).toContain("en: [en] Dzień dobry");
});

test("uploads what the microphone recorded, without a tap", async ({ page }) => {
  await enableMicrophoneInput(page);
  await signIn(page, { audioMode: true });
  const response = page.waitForResponse("**/transcriptions", { timeout: 40_000 });

  await page.goto("/");

  expect(await (await response).json()).toEqual({ text: "Where is the station?" });
});

test("leaves Audio mode", async ({ page, t }) => {
  await signIn(page, { audioMode: true });
  await page.goto("/");

  await typeUtterance(page, "exit audio mode");

  await expect(getButton(page, t("home.history"))).toBeVisible();
});
