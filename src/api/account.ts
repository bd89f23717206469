import { getServices } from "../services/services";
import { createPersistedStore } from "../storage/createPersistedStore";
import type { Profile } from "./types";

const TOKEN_KEY = "tolka.token";

/** `profile` is null while signed out. It is kept on the device so that the app starts offline. */
export const useAccount = createPersistedStore<{ profile: Profile | null }>("account", { profile: null });

let currentToken: string | null = null;

export function getToken(): string | null {
  return currentToken;
}

/** Rejects, and deletes nothing, if the keychain cannot be read. */
export async function loadAccount(): Promise<void> {
  await useAccount.loadState();
  currentToken = await getServices().tokenStorage.getItemAsync(TOKEN_KEY);
  // The iOS keychain outlasts a reinstall and a backup omits it, so either half can exist without the other.
  if (!currentToken || !useAccount.getState().profile) await clearAccount();
}

export async function saveAccount(token: string, profile: Profile): Promise<void> {
  await getServices().tokenStorage.setItemAsync(TOKEN_KEY, token);
  currentToken = token;
  useAccount.setState({ profile });
}

/** Signs out on this device. `shell/storedState.ts` reacts by deleting the account's cached data. */
export async function clearAccount(): Promise<void> {
  currentToken = null;
  useAccount.setState({ profile: null });
  await getServices().tokenStorage.deleteItemAsync(TOKEN_KEY);
}

function requireProfile(profile: Profile | null): Profile {
  if (!profile) throw new Error("profile is null: no account is signed in");
  return profile;
}

export function getProfile(): Profile {
  return requireProfile(useAccount.getState().profile);
}

/** For screens under the signed-in layout, which unmounts them before the profile is cleared. */
export function useProfile(): Profile {
  return requireProfile(useAccount((account) => account.profile));
}
