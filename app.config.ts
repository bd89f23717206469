import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import type { ConfigContext } from "expo/config";
import type { Catalog } from "./src/i18n/catalogs";

export default function extendConfig({ config, projectRoot }: ConfigContext): ConfigContext["config"] {
  if (process.env.NODE_ENV === "production" && !process.env.EXPO_PUBLIC_API_URL?.startsWith("https://")) {
    throw new Error("A release build needs EXPO_PUBLIC_API_URL set to the server's https:// address");
  }
  return { ...config, locales: readPermissionTexts(path.join(projectRoot, "src/i18n/locales")) };
}

/** iOS shows these in its permission dialogs, in the device's language. */
function readPermissionTexts(catalogDirectory: string): ConfigContext["config"]["locales"] {
  const entries = readdirSync(catalogDirectory)
    .filter((fileName) => fileName.endsWith(".json"))
    .map((fileName) => {
      const { permissions }: Catalog = JSON.parse(readFileSync(path.join(catalogDirectory, fileName), "utf8"));
      const language = path.basename(fileName, ".json");
      const ios = {
        NSMicrophoneUsageDescription: permissions.microphone,
        NSCameraUsageDescription: permissions.camera,
        NSPhotoLibraryUsageDescription: permissions.photos,
      };
      return [language === "zh" ? "zh-Hans" : language, { ios }];
    });
  return Object.fromEntries(entries);
}
