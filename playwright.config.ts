import { execSync } from "node:child_process";
import { defineConfig } from "@playwright/test";
import { API_PORT, CAMERA_VIDEO_PATH, PREVIEW_PORT, PREVIEW_URL, SPEECH_CLIP_PATH } from "./e2e/support/environment";
import type { Options } from "./e2e/support/fixtures";

const SCREEN_TESTS = "screens/*.spec.ts";
const SMALL_VIEWPORT = { width: 320, height: 568 };

export default defineConfig<Options>({
  testDir: "e2e",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: "list",
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    permissions: ["microphone", "camera", "clipboard-read", "clipboard-write"],
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? execSync("command -v chromium", { encoding: "utf8" }).trim(),
      args: [
        "--use-fake-device-for-media-stream",
        `--use-file-for-fake-audio-capture=${SPEECH_CLIP_PATH}`,
        `--use-file-for-fake-video-capture=${CAMERA_VIDEO_PATH}`,
      ],
    },
  },
  projects: [
    { name: "flows", testIgnore: SCREEN_TESTS },
    { name: "screens-light", testMatch: SCREEN_TESTS },
    { name: "screens-dark", testMatch: SCREEN_TESTS, use: { colorScheme: "dark" } },
    { name: "screens-large-text", testMatch: SCREEN_TESTS, use: { fontScale: 2 } },
    { name: "screens-small-de", testMatch: SCREEN_TESTS, use: { language: "de", viewport: SMALL_VIEWPORT } },
    { name: "screens-small-th", testMatch: SCREEN_TESTS, use: { language: "th", viewport: SMALL_VIEWPORT } },
    { name: "screens-small-hy", testMatch: SCREEN_TESTS, use: { language: "hy", viewport: SMALL_VIEWPORT } },
    { name: "screens-small-ja", testMatch: SCREEN_TESTS, use: { language: "ja", viewport: SMALL_VIEWPORT } },
  ],
  webServer: [
    {
      command: `poetry -C server run python -m dev.run_e2e_server --port ${API_PORT}`,
      port: API_PORT,
      timeout: 120_000,
    },
    { command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`, port: PREVIEW_PORT },
  ],
});
