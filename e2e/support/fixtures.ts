import { test as base } from "@playwright/test";
import type { TFunction } from "i18next";
import { API_URL_STORAGE_KEY, FONT_SCALE_STORAGE_KEY } from "../../dev/constants";
import type { LangCode } from "../../src/api/types";
import { collectOutput } from "./deviceOutput";
import { API_URL, PREVIEW_URL } from "./environment";
import { expectNoAxeViolations, expectNoBrokenWords, expectNoSmallTargets } from "./screenChecks";
import { createTranslator } from "./translator";

export { expect } from "@playwright/test";

export type Options = { language: LangCode; fontScale: number };

type Fixtures = {
  t: TFunction;
  speech: string[];
  announcements: string[];
  /** Saves a screenshot of the current state, and fails on an axe violation, a small touch target or a broken word. */
  checkScreen: (name: string) => Promise<void>;
};

const ANIMATION_DURATION_MS = 600;

export const test = base.extend<Options & Fixtures>({
  language: ["en", { option: true }],
  fontScale: [1, { option: true }],
  storageState: ({ fontScale }, provide) => {
    const localStorage = [
      { name: API_URL_STORAGE_KEY, value: API_URL },
      { name: FONT_SCALE_STORAGE_KEY, value: String(fontScale) },
    ];
    return provide({ cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] });
  },
  locale: ({ language }, provide) => provide(language),
  t: ({ language }, provide) => provide(createTranslator(language)),
  speech: ({ page }, provide) => provide(collectOutput(page, "speech")),
  announcements: ({ page }, provide) => provide(collectOutput(page, "announcement")),
  page: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error));
    await provide(page);
    base.expect(uncaughtErrors).toEqual([]);
  },
  checkScreen: ({ page }, provide, { project }) =>
    provide(async (name) => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
      await expectNoAxeViolations(page);
      await expectNoSmallTargets(page);
      await expectNoBrokenWords(page, name);
    }),
});
