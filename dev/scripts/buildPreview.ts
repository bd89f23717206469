import { execSync } from "node:child_process";
import { EXPO_ENVIRONMENT } from "./expoEnvironment";

execSync("expo export --platform web", { cwd: "dev", env: { ...process.env, ...EXPO_ENVIRONMENT }, stdio: "inherit" });
