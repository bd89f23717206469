import { Camera } from "expo-camera";
import { requestCameraPermission } from "../../ui/useCameraPermission";
import type { Dialogue } from "./dialogue";
import { CameraError } from "./errors";
import { sayPrompt } from "./speaking";
import { runWork } from "./waiting";

/** Keeps the camera open until `capture` settles. Explains the permission dialog before it opens. */
export async function runWithCamera<Result>(dialogue: Dialogue, capture: () => Promise<Result>): Promise<Result> {
  const { granted, canAskAgain } = await Camera.getCameraPermissionsAsync();
  if (!granted && canAskAgain) await sayPrompt(dialogue, "audioMode.permissions.camera");
  if (!(await requestCameraPermission())) throw new CameraError("denied");

  try {
    await runWork(dialogue, dialogue.camera.open);
    return await capture();
  } finally {
    dialogue.camera.close();
  }
}
