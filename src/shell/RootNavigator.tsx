import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "../api/account";
import { useIsOnline } from "../api/connectivity";
import { useAnnouncement } from "../audio/useAnnouncement";
import { AppStack } from "./AppStack";

export function RootNavigator(): ReactNode {
  const { t } = useTranslation();
  const profile = useAccount((account) => account.profile);
  useAnnouncement(useIsOnline() ? null : t("errors.offline"));

  return (
    <AppStack>
      <Stack.Protected guard={profile === null}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="verify-code" />
      </Stack.Protected>
      <Stack.Protected guard={profile?.displayName === ""}>
        <Stack.Screen name="profile-setup" />
      </Stack.Protected>
      <Stack.Protected guard={Boolean(profile?.displayName)}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
    </AppStack>
  );
}
