import { useQuery } from "@tanstack/react-query";
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { queryClient } from "../api/queryClient";

const PERMISSION_QUERY_KEY = ["microphonePermission"];

/** Shows the system dialog if the permission is undecided, and resolves to whether it is granted. */
export async function requestMicrophonePermission(): Promise<boolean> {
  // On Android even a request that shows no dialog sends the app to the background for a moment.
  if ((await getRecordingPermissionsAsync()).granted) return true;

  const permission = await requestRecordingPermissionsAsync();
  queryClient.setQueryData(PERMISSION_QUERY_KEY, permission);
  return permission.granted;
}

/** Follows the permission, also after the user changes it in the system settings. */
export function useIsMicrophoneDenied(): boolean {
  const { data } = useQuery({ queryKey: PERMISSION_QUERY_KEY, queryFn: getRecordingPermissionsAsync });
  return data?.status === "denied";
}
