import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useEffect } from "react";
import { useAccount } from "../api/account";
import { PROFILE_QUERY_OPTIONS } from "../api/profile";
import { resumeUploads } from "../listen/uploadQueue";
import { PendingInviteSheet } from "../rooms/invite/PendingInviteSheet";
import { useRoomSync } from "../rooms/sync/useRoomSync";
import { useOfflineSessionSync } from "../history/sessionQueries";
import { AppStack } from "./AppStack";

export function SignedInLayout(): ReactNode {
  const isSignedIn = useAccount((account) => account.profile !== null);
  return isSignedIn ? <SignedInStack /> : null;
}

/** Holds the work that runs on every signed-in screen. */
function SignedInStack(): ReactNode {
  useQuery({ ...PROFILE_QUERY_OPTIONS, notifyOnChangeProps: [] });
  useEffect(() => resumeUploads(), []);
  useRoomSync();
  useOfflineSessionSync();

  return (
    <>
      <AppStack />
      <PendingInviteSheet />
    </>
  );
}
