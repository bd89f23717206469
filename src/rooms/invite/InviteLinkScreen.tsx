import { router, useFocusEffect, useLocalSearchParams } from "expo-router";
import { type ReactNode, useCallback } from "react";
import { useAccount } from "../../api/account";
import { i18n } from "../../i18n/i18n";
import { showToast } from "../../ui/toast";
import { parseJoinCode } from "./joinCodes";
import { usePendingInvite } from "./pendingInvite";

/** Handles `tolka://join/CODE`: stores the code and closes. The app asks about it once the user is signed in. */
export function InviteLinkScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();

  useFocusEffect(
    useCallback(() => {
      const joinCode = parseJoinCode(code);
      if (joinCode) usePendingInvite.setState({ joinCode });
      else showToast(i18n.t("notFound.title"));
      closeLinkScreen();
    }, [code]),
  );

  return null;
}

function closeLinkScreen(): void {
  const { profile } = useAccount.getState();
  if (profile?.audioMode) return router.dismissTo("/");
  if (router.canGoBack()) return router.back();
  if (!profile) return router.replace("/sign-in");
  router.replace(profile.displayName ? "/" : "/profile-setup");
}
