import type { Page } from "@playwright/test";
import type { Utterance } from "../../src/api/types";

/** Replaces the fake engine's bracketed text with natural text. Each translated turn takes the next entry of `texts`. */
export async function mockTranslations(page: Page, texts: Partial<Utterance>[]): Promise<void> {
  const remainingTexts = [...texts];
  await page.route("**/utterances", async (route) => {
    const result = await (await route.fetch()).json();
    await route.fulfill({ json: { ...result, utterance: { ...result.utterance, ...remainingTexts.shift() } } });
  });
}
