import type { ConfigContext } from "expo/config";

export default function validateConfig({ config }: ConfigContext): ConfigContext["config"] {
  if (process.env.NODE_ENV === "production" && !process.env.EXPO_PUBLIC_API_URL?.startsWith("https://")) {
    throw new Error("A release build needs EXPO_PUBLIC_API_URL set to the server's https:// address");
  }
  return config;
}
