import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";
import { getButton } from "./interactions";

export const MENU_IMAGE_PATH = "server/dev/demo_data/french-menu.jpg";
export const DARK_IMAGE_PATH = "e2e/images/dark.jpg";
export const TRANSPARENT_IMAGE_PATH = "e2e/images/transparent.png";

export async function choosePhoto(page: Page, t: TFunction, imagePath = MENU_IMAGE_PATH): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, t("photo.choosePhoto")).click();
  await (await fileChooser).setFiles(imagePath);
}
