/** Loads what the device has stored, and deletes the account's part of it on sign-out. */
import { persistQueryClientRestore } from "@tanstack/react-query-persist-client";
import { loadAccount, useAccount } from "../api/account";
import { useUnsentProfileChanges } from "../api/profile";
import { queryClient, queryPersistence } from "../api/queryClient";
import { useOfflineSessions } from "../history/offlineSessions";
import { getDeviceLanguage, setInterfaceLanguage } from "../i18n/i18n";
import { listenStorage } from "../listen/listenSession";
import { useDrafts } from "../rooms/sync/drafts";
import { useOutbox } from "../rooms/sync/outbox";
import { getServices } from "../services/services";
import type { PersistedStore } from "../storage/createPersistedStore";
import { usePreferences } from "../storage/preferences";
import { useLanguagePairs } from "../translation/languagePairs";

const ACCOUNT_STORES: Pick<PersistedStore<object>, "loadState" | "resetState">[] = [
  useUnsentProfileChanges,
  useLanguagePairs,
  listenStorage,
  useOutbox,
  useDrafts,
  useOfflineSessions,
];

/** Rejects only if the token is unreadable: a request without it would get a 401 and sign the user out. */
export async function loadStoredState(): Promise<void> {
  const [accountResult] = await Promise.allSettled([
    loadAccount(),
    persistQueryClientRestore(queryPersistence),
    usePreferences.loadState(),
    ...ACCOUNT_STORES.map((store) => store.loadState()),
  ]);
  applyInterfaceLanguage();
  if (accountResult.status === "rejected") throw accountResult.reason;
  // Finishes a sign-out during which the app was killed.
  if (!useAccount.getState().profile) await deleteAccountData();
}

export function watchStoredState(): void {
  usePreferences.subscribe(({ appearance }) => getServices().system.setAppearance(appearance));
  useAccount.subscribe(({ profile }, previousAccount) => {
    applyInterfaceLanguage();
    if (previousAccount.profile && !profile) void deleteAccountData();
  });
}

function applyInterfaceLanguage(): void {
  const { profile } = useAccount.getState();
  // Until profile setup, `homeLanguage` is only the server's default.
  setInterfaceLanguage(profile?.displayName ? profile.homeLanguage : getDeviceLanguage());
}

async function deleteAccountData(): Promise<void> {
  queryClient.clear();
  ACCOUNT_STORES.forEach((store) => store.resetState());
  await Promise.all([queryPersistence.persister.removeClient(), getServices().files.deleteDirectory("")]);
}
