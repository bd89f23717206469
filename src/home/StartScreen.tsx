import type { ReactNode } from "react";
import { useProfile } from "../api/account";
import { AudioModeScreen } from "../audioMode/AudioModeScreen";
import { HomeScreen } from "./HomeScreen";

export function StartScreen(): ReactNode {
  return useProfile().audioMode ? <AudioModeScreen /> : <HomeScreen />;
}
