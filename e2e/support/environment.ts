import path from "node:path";

export const API_PORT = Number(process.env.E2E_PORT ?? 8100);
export const PREVIEW_PORT = API_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

export const MAIL_DIRECTORY = path.resolve("server/.e2e/mail");
/** Stored mirrored, because expo-camera mirrors a camera that reports no facing mode. */
export const CAMERA_VIDEO_PATH = path.resolve("e2e/images/french-menu.mjpeg");
export const SPEECH_CLIP_PATH = path.resolve("server/engine/tests/clips/where-is-the-station.wav");
