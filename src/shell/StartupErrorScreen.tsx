import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { clearAccount } from "../api/account";
import { Button } from "../ui/Button";
import { ErrorState } from "../ui/ErrorState";
import { Screen } from "../ui/Screen";
import { showErrorToast } from "../ui/toast";
import { loadStoredState } from "./storedState";

/** Shown while the token is unreadable. Signing out is the only way to recover from a damaged Android Keystore. */
export function StartupErrorScreen({ onRecovered }: { onRecovered: () => void }): ReactNode {
  const { t } = useTranslation();
  const signOutButton = (
    <Button
      label={t("settings.signOut")}
      tone="neutral"
      onPress={() => clearAccount().then(onRecovered, showErrorToast)}
    />
  );

  return (
    <Screen footer={signOutButton}>
      <ErrorState error={null} onRetry={() => loadStoredState().then(onRecovered, showErrorToast)} />
    </Screen>
  );
}
