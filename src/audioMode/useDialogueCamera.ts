import type { CameraView, CameraViewProps } from "expo-camera";
import { type RefAttributes, useState } from "react";
import type { DialogueCamera } from "./dialogue/dialogue";
import { CameraError } from "./dialogue/errors";

export type CameraProps = CameraViewProps & RefAttributes<CameraView>;

/** Lets a dialogue drive a `CameraView`. The screen renders one while `cameraProps` is not null. */
export function useDialogueCamera(): { camera: DialogueCamera; cameraProps: CameraProps | null } {
  const [cameraProps, setCameraProps] = useState<CameraProps | null>(null);
  const [camera] = useState(() => createDialogueCamera(setCameraProps));
  return { camera, cameraProps };
}

function createDialogueCamera(
  updateProps: (update: (props: CameraProps | null) => CameraProps | null) => void,
): DialogueCamera {
  const ref: { current: CameraView | null } = { current: null };

  return {
    open: () =>
      new Promise((resolve, reject) => {
        updateProps(() => ({ ref, onCameraReady: resolve, onMountError: () => reject(new CameraError("failed")) }));
      }),
    close: () => updateProps(() => null),
    enableTorch: () => updateProps((props) => ({ ...props, enableTorch: true })),
    async takePicture() {
      const picture = await ref.current?.takePictureAsync().catch(() => undefined);
      if (!picture) throw new CameraError("failed");
      return picture.uri;
    },
    scanQrCodes: (onScan) =>
      updateProps((props) => ({
        ...props,
        barcodeScannerSettings: { barcodeTypes: ["qr"] },
        onBarcodeScanned: ({ data }) => onScan(data),
      })),
  };
}
