/** Exports the iOS and Android release bundles, and fails if one is too large or holds development code. */
import assert from "node:assert/strict";
import { execSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import { EXPO_ENVIRONMENT } from "./expoEnvironment";

const MAX_BUNDLE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|test)\/|^\/(src|app)\/.*\.test\./;

function readJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(`dist/${path}`, "utf8"));
}

function checkBundle(bundlePath: string): void {
  const byteCount = statSync(`dist/${bundlePath}`).size;
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));

  assert(sources.includes("/index.ts"), `the source map of ${bundlePath} lacks the production entry point`);
  assert.deepEqual(developmentSources, []);
  assert(
    byteCount <= MAX_BUNDLE_BYTES,
    `${bundlePath} has ${byteCount} bytes, over MAX_BUNDLE_BYTES=${MAX_BUNDLE_BYTES}`,
  );
  console.log(`${bundlePath}: ${byteCount} bytes, no development code`);
}

execSync("expo export --platform ios --platform android --source-maps", {
  env: { EXPO_PUBLIC_API_URL: "https://tolka.example.com", ...process.env, ...EXPO_ENVIRONMENT },
  stdio: "inherit",
});

const { fileMetadata } = readJson<{ fileMetadata: Record<"ios" | "android", { bundle: string }> }>("metadata.json");
checkBundle(fileMetadata.ios.bundle);
checkBundle(fileMetadata.android.bundle);
