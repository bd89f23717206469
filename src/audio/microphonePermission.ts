import { useQuery } from "@tanstack/react-query";
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { queryClient } from "../api/queryClient";

const PERMISSION_QUERY_OPTIONS = { queryKey: ["microphonePermission"], queryFn: getRecordingPermissionsAsync };

/** Shows the system dialog unless the permission is granted or blocked, and resolves to whether it is granted. */
export async function requestMicrophonePermission(): Promise<boolean> {
  // On Android even a request that shows no dialog sends the app to the background for a moment.
  if ((await getRecordingPermissionsAsync()).granted) return true;

  const permission = await requestRecordingPermissionsAsync();
  queryClient.setQueryData(PERMISSION_QUERY_OPTIONS.queryKey, permission);
  return permission.granted;
}

/** Follows the permission, also after the user changes it in the system settings. */
export function useIsMicrophoneDenied(): boolean {
  const { data } = useQuery(PERMISSION_QUERY_OPTIONS);
  return data?.status === "denied";
}

/** Denied with no further dialog. Android shows it again after a first denial and after "Only this time" expires. */
export function useIsMicrophoneBlocked(): boolean {
  const { data } = useQuery(PERMISSION_QUERY_OPTIONS);
  return data?.status === "denied" && !data.canAskAgain;
}
