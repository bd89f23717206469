import { useQuery } from "@tanstack/react-query";
import type { PermissionStatus } from "expo";
import { Camera } from "expo-camera";
import { useEffect } from "react";
import { queryClient } from "../api/queryClient";

const PERMISSION_QUERY_KEY = ["cameraPermission"];

/** Shows the system dialog if the permission is undecided, and resolves to whether it is granted. */
export async function requestCameraPermission(): Promise<boolean> {
  if ((await Camera.getCameraPermissionsAsync()).granted) return true;

  const permission = await Camera.requestCameraPermissionsAsync();
  queryClient.setQueryData(PERMISSION_QUERY_KEY, permission);
  return permission.granted;
}

/** Requests the permission on mount and follows it, also after the user changes it in the system settings. */
export function useCameraPermission(): `${PermissionStatus}` {
  const { data } = useQuery({ queryKey: PERMISSION_QUERY_KEY, queryFn: Camera.getCameraPermissionsAsync });

  useEffect(() => {
    void requestCameraPermission();
  }, []);

  return data?.status ?? "undetermined";
}
