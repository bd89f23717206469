export { CameraScreen as default } from "../../../src/photo/CameraScreen";
