import { expect, type Locator, type Page } from "@playwright/test";
import type { TFunction } from "i18next";

/** Presses a talk button and resolves, with the button still held, once a second has been recorded. */
export async function holdTalkButton(button: Locator): Promise<void> {
  await button.hover();
  await button.page().mouse.down();
  await expect(button.page().getByText(/\b0:(0[1-9]|[1-5]\d)/)).toBeVisible();
}

export async function recordSpeech(button: Locator): Promise<void> {
  await holdTalkButton(button);
  await button.page().mouse.up();
}

export async function translateTypedText(page: Page, t: TFunction, text: string): Promise<void> {
  await getButton(page, t("translation.type")).click();
  await page.getByRole("textbox").fill(text);
  await getButton(page, t("translation.translate")).click();
}

export function getButton(page: Page, name: string): Locator {
  return page.getByRole("button", { name, exact: true });
}
