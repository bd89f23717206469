import type { AppearancePreference } from "../services/services";
import { createPersistedStore } from "./createPersistedStore";

type Preferences = { appearance: AppearancePreference; areHintsEnabled: boolean };

/** Settings that belong to the device and outlast a sign-out. */
export const usePreferences = createPersistedStore<Preferences>("preferences", {
  appearance: "system",
  areHintsEnabled: true,
});
