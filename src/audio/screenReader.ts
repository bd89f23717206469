import { AccessibilityInfo } from "react-native";
import { create } from "zustand";
import { getServices } from "../services/services";

export const useScreenReader = create(() => ({ isEnabled: false }));

export async function watchScreenReader(): Promise<void> {
  AccessibilityInfo.addEventListener("screenReaderChanged", (isEnabled) => useScreenReader.setState({ isEnabled }));
  useScreenReader.setState({ isEnabled: await getServices().screenReader.isEnabled() });
}
