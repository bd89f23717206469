import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";
import { TYPED_UTTERANCE_LABEL } from "../../dev/constants";
import { getButton } from "./interactions";

/** Waits until Audio mode listens, and types what the fake engine could not hear. */
export async function typeUtterance(page: Page, text: string): Promise<void> {
  const field = page.getByRole("textbox", { name: TYPED_UTTERANCE_LABEL });
  await field.fill(text);
  await field.press("Enter");
}

export async function tapAudioMode(page: Page, t: TFunction): Promise<void> {
  await getButton(page, t("profileSetup.audioMode")).click();
}

/** Makes the development entry point record from the microphone, as it does with a speech server. */
export async function enableMicrophoneInput(page: Page): Promise<void> {
  await page.route("**/dev/status", (route) => route.fulfill({ json: { isFakeEngine: false } }));
}
