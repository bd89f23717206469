import { saveAccount } from "../api/account";
import { sendRequest } from "../api/client";
import type { Schemas } from "../api/types";
import { getInterfaceLanguage } from "../i18n/i18n";

export async function requestSignInCode(email: string): Promise<void> {
  await sendRequest({ method: "POST", url: "/auth/request-code", data: { email, language: getInterfaceLanguage() } });
}

export async function verifySignInCode(email: string, code: string): Promise<void> {
  const { token, profile } = await sendRequest<Schemas["SignInResult"]>({
    method: "POST",
    url: "/auth/verify",
    data: { email, code },
  });
  await saveAccount(token, profile);
}
