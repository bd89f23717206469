import "@expo/metro-runtime";
import Constants from "expo-constants";
import { Platform, TextInput } from "react-native";
import { deviceServices } from "../src/services/deviceServices";
import { startApp } from "../src/shell/startApp";
import { browserServices } from "./browser/browserServices";
import { emulateFontScale } from "./browser/emulateFontScale";
import { emulateTextLayout } from "./browser/emulateTextLayout";
import { API_PORT, API_URL_STORAGE_KEY, FONT_SCALE_STORAGE_KEY } from "./constants";
import { showFakeEngineNotice } from "./fakeEngineNotice";
import { typedSpeechInput } from "./typedSpeechInput";
import { TypedUtteranceOverlay } from "./TypedUtteranceOverlay";

if (Platform.OS === "web") {
  // The bottom sheet's text input calls this function, which react-native-web lacks.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
  emulateTextLayout();
  const testFontScale = localStorage.getItem(FONT_SCALE_STORAGE_KEY);
  if (testFontScale) emulateFontScale(Number(testFontScale));
  const testApiUrl = localStorage.getItem(API_URL_STORAGE_KEY);
  const apiUrl = testApiUrl ?? `http://${location.hostname}:${API_PORT}`;
  startApp({ ...browserServices, apiUrl, speechInput: typedSpeechInput }, TypedUtteranceOverlay);
  if (!testApiUrl) showFakeEngineNotice().catch(console.warn);
} else {
  // The server runs on the computer that serves the bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  const apiUrl = `http://${hostname}:${API_PORT}`;
  startApp({ ...deviceServices, apiUrl, speechInput: typedSpeechInput }, TypedUtteranceOverlay);
  showFakeEngineNotice().catch(console.warn);
}
