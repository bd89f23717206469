import { useQuery } from "@tanstack/react-query";
import { persistQueryClientSubscribe } from "@tanstack/react-query-persist-client";
import { type ReactNode, useEffect } from "react";
import { useAccount } from "../api/account";
import { PROFILE_QUERY_OPTIONS } from "../api/profile";
import { queryPersistence } from "../api/queryClient";
import { useOfflineSessionSync } from "../history/sessionQueries";
import { resumeUploads } from "../listen/uploadQueue";
import { PendingInviteSheet } from "../rooms/invite/PendingInviteSheet";
import { useRoomSync } from "../rooms/sync/useRoomSync";
import { AppStack } from "./AppStack";

export function SignedInLayout(): ReactNode {
  const isSignedIn = useAccount((account) => account.profile !== null);
  return isSignedIn ? <SignedInStack /> : null;
}

/** Holds the work that runs on every signed-in screen. */
function SignedInStack(): ReactNode {
  // Subscribing before the restore would overwrite the stored cache with its first restored query.
  useEffect(() => persistQueryClientSubscribe(queryPersistence), []);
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
