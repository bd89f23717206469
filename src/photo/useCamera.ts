import type { CameraView, CameraViewProps } from "expo-camera";
import { useFocusEffect, useIsFocused } from "expo-router";
import { type Ref, useCallback, useRef, useState } from "react";
import { i18n } from "../i18n/i18n";
import { showToast } from "../ui/toast";
import { useCameraPermission } from "../ui/useCameraPermission";
import type { Picture } from "./scanJob";

type DeviceStatus = "starting" | "ready" | "capturing" | "failed";

export type Camera = {
  status: DeviceStatus | "denied";
  /** Null while the camera must stay released. */
  viewProps: (CameraViewProps & { ref: Ref<CameraView> }) | null;
  isTorchOn: boolean;
  toggleTorch: () => void;
  restartCamera: () => void;
  takePicture: () => Promise<Picture | undefined>;
};

export function useCamera(): Camera {
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const cameraRef = useRef<CameraView>(null);
  const [status, setStatus] = useState<DeviceStatus>("starting");
  const [isTorchOn, setIsTorchOn] = useState(false);
  const restartCamera = useCallback(() => setStatus("starting"), []);
  useFocusEffect(useCallback(() => restartCamera, [restartCamera]));

  async function takePicture(): Promise<Picture | undefined> {
    setStatus("capturing");
    try {
      return await cameraRef.current?.takePictureAsync();
    } catch {
      if (cameraRef.current) showToast(i18n.t("photo.cameraFailed"));
    } finally {
      setStatus("ready");
    }
  }

  const viewProps = {
    ref: cameraRef,
    enableTorch: isTorchOn,
    onCameraReady: () => setStatus("ready"),
    onMountError: () => setStatus("failed"),
  };
  return {
    status: permission === "denied" ? permission : status,
    viewProps: permission === "granted" && isFocused ? viewProps : null,
    isTorchOn,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    restartCamera,
    takePicture,
  };
}
