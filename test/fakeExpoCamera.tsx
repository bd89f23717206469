/** Replaces expo-camera in Jest. Tests set `fakeCamera.permission` and read the rest. */
import type { CameraViewProps } from "expo-camera";
import { Component } from "react";

type FakeCamera = {
  permission: "granted" | "denied" | "undetermined";
  /** The props of the mounted `CameraView`, or null while the camera is released. */
  props: CameraViewProps | null;
};

const INITIAL_CAMERA: FakeCamera = { permission: "granted", props: null };

export const fakeCamera = { ...INITIAL_CAMERA };

export function resetFakeCamera(): void {
  Object.assign(fakeCamera, INITIAL_CAMERA);
}

export const takeFakePicture = jest.fn(async () => ({ uri: "file:///picture.jpg", width: 3000, height: 4000 }));

export class CameraView extends Component<CameraViewProps> {
  takePictureAsync = takeFakePicture;

  componentDidMount(): void {
    fakeCamera.props = this.props;
    this.props.onCameraReady?.();
  }

  componentDidUpdate(): void {
    fakeCamera.props = this.props;
  }

  componentWillUnmount(): void {
    fakeCamera.props = null;
  }

  render(): null {
    return null;
  }
}

const getCameraPermissionsAsync = jest.fn(async () => ({
  status: fakeCamera.permission,
  granted: fakeCamera.permission === "granted",
  canAskAgain: fakeCamera.permission !== "denied",
}));

export const Camera = {
  getCameraPermissionsAsync,
  requestCameraPermissionsAsync: jest.fn(() => {
    if (fakeCamera.permission === "undetermined") fakeCamera.permission = "granted";
    return getCameraPermissionsAsync();
  }),
};
