import { randomUUID } from "node:crypto";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { expect, type Page } from "@playwright/test";
import type { Profile, Schemas } from "../../src/api/types";
import { API_URL, MAIL_DIRECTORY } from "./environment";

export type Account = Schemas["SignInResult"];

export function createEmailAddress(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** Reads the code from the newest mail to `email` in the server's mail directory. */
export function readSignInCode(email: string): string {
  const mails = readdirSync(MAIL_DIRECTORY)
    .map((fileName) => path.join(MAIL_DIRECTORY, fileName))
    .sort((first, second) => statSync(first).mtimeMs - statSync(second).mtimeMs)
    .flatMap((filePath) => readFileSync(filePath, "utf8").split(/^-{79}$/m));
  const code = mails.findLast((mail) => mail.includes(`To: ${email}`))?.match(/^\d{6}$/m)?.[0];
  if (!code) throw new Error(`no sign-in code was mailed to email=${email}`);
  return code;
}

/** Calls the API as `account`, to arrange what a test does not need to click through. */
export async function callApi<Body>(
  page: Page,
  account: Account | null,
  method: string,
  url: string,
  data?: object,
): Promise<Body> {
  const headers = account ? { Authorization: `Bearer ${account.token}` } : undefined;
  const response = await page.request.fetch(API_URL + url, { method, data, headers, failOnStatusCode: true });
  return JSON.parse((await response.text()) || "null");
}

/** Signs `page` in without the sign-in screens: as a new user, or as the test login given in `profile.email`. */
export async function signIn(
  page: Page,
  { email = createEmailAddress(), ...changes }: Partial<Profile> = {},
): Promise<Account> {
  let account!: Account;
  // A parallel test that uses the same login can replace the code before it is verified.
  await expect(async () => {
    await callApi(page, null, "POST", "/auth/request-code", { email, language: "en" });
    account = await callApi(page, null, "POST", "/auth/verify", { email, code: readSignInCode(email) });
  }).toPass();
  const displayName = account.profile.displayName || "Ana";
  account.profile = await callApi(page, account, "PATCH", "/profile", { displayName, ...changes });

  // Any document of the preview's origin gives access to its storage, and this one does not start the app.
  await page.goto("/metadata.json");
  await page.evaluate(({ token, profile }) => {
    localStorage.setItem("tolka.token", token);
    localStorage.setItem("tolka.account", JSON.stringify({ state: { profile }, version: 1 }));
  }, account);
  return account;
}
