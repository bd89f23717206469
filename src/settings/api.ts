import { clearAccount } from "../api/account";
import { sendRequest } from "../api/client";

/** Revokes the token if the server is reachable. Either way the device deletes the token's only copy. */
export async function signOut(): Promise<void> {
  await Promise.allSettled([sendRequest({ method: "POST", url: "/auth/sign-out" })]);
  await clearAccount();
}

export async function deleteAccount(): Promise<void> {
  await sendRequest({ method: "DELETE", url: "/profile" });
  await clearAccount();
}
