import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useProfile } from "../../api/account";
import { startRoomSync } from "./connection";
import { ROOMS_QUERY_OPTIONS } from "./roomListCache";

/** Runs on every signed-in screen. A new home language restarts it, which replaces the cached translations. */
export function useRoomSync(): void {
  const { homeLanguage } = useProfile();
  useQuery({ ...ROOMS_QUERY_OPTIONS, notifyOnChangeProps: [] });
  useEffect(() => startRoomSync(), [homeLanguage]);
}
