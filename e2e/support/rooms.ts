import type { Locator, Page } from "@playwright/test";
import type { TFunction } from "i18next";
import type { LangCode } from "../../src/api/types";
import type { Room } from "../../src/rooms/types";
import { type Account, callApi, signIn } from "./accounts";
import { API_URL } from "./environment";
import { test as base } from "./fixtures";
import { getButton } from "./interactions";
import { createTranslator } from "./translator";

type User = { page: Page; account: Account; t: TFunction };

async function signInUser(page: Page, displayName: string, homeLanguage: LangCode): Promise<User> {
  return { page, account: await signIn(page, { displayName, homeLanguage }), t: createTranslator(homeLanguage) };
}

/** Two users in separate browser contexts. `room` is owned by Daan, and Kasia has joined it. */
export const test = base.extend<{ daan: User; kasia: User; room: Room }>({
  daan: async ({ page }, provide) => provide(await signInUser(page, "Daan", "nl")),
  kasia: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await signInUser(await context.newPage(), "Kasia", "pl"));
    await context.close();
  },
  room: async ({ daan, kasia }, provide) => {
    const room = await callApi<Room>(daan.page, daan.account, "POST", "/rooms", { name: "Family" });
    await callApi(kasia.page, kasia.account, "POST", "/rooms/join", { joinCode: room.joinCode });
    await provide(room);
  },
});

export function getComposer({ page, t }: Omit<User, "account">): Locator {
  return page.getByRole("textbox", { name: t("rooms.chat.message") });
}

export async function sendFromComposer(user: Omit<User, "account">, text: string): Promise<void> {
  await getComposer(user).fill(text);
  await getButton(user.page, user.t("rooms.chat.send")).click();
}

export function getMessage(page: Page, text: string | RegExp): Locator {
  return page.getByRole("article").filter({ hasText: text });
}

/** Sends `texts` over a socket of their own, and resolves when the last one is stored. */
export async function sendOverSocket({ page, account }: User, roomId: string, texts: string[]): Promise<void> {
  const events = texts.map((text) => ({ type: "send", roomId, text, clientId: text }));
  await page.evaluate(
    ({ url, token, events }) =>
      new Promise<void>((resolve) => {
        const socket = new WebSocket(url, ["bearer", token]);
        socket.onopen = () => events.forEach((event) => socket.send(JSON.stringify(event)));
        socket.onmessage = ({ data }) => JSON.parse(data).clientId === events.at(-1)?.clientId && resolve();
      }),
    { url: `${API_URL.replace("http", "ws")}/ws`, token: account.token, events },
  );
}

/** Replaces the browser's QR decoder, which expo-camera would otherwise download. It always reports `texts`. */
export async function mockScannedCodes(page: Page, texts: string[]): Promise<void> {
  const barcodes = texts.map((rawValue) => ({ format: "qr_code", rawValue, boundingBox: {}, cornerPoints: [] }));
  await page.addInitScript(`window.BarcodeDetector = class { detect = async () => ${JSON.stringify(barcodes)} }`);
}
