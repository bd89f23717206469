import "@expo/metro-runtime";
import Constants from "expo-constants";
import { AppRegistry, Platform, TextInput } from "react-native";
import { deviceServices } from "../src/services/deviceServices";
import { startApp } from "../src/shell/startApp";
import { browserServices } from "./browser/browserServices";
import { API_PORT, API_URL_STORAGE_KEY } from "./constants";
import { showFakeEngineNotice } from "./fakeEngineNotice";
import { typedSpeechInput } from "./typedSpeechInput";
import { TypedUtteranceOverlay } from "./TypedUtteranceOverlay";

AppRegistry.setWrapperComponentProvider(() => TypedUtteranceOverlay);

if (Platform.OS === "web") {
  // The bottom sheet's text input calls this function, which react-native-web lacks.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
  const testApiUrl = localStorage.getItem(API_URL_STORAGE_KEY);
  startApp({
    ...browserServices,
    speechInput: typedSpeechInput,
    apiUrl: testApiUrl ?? `http://${location.hostname}:${API_PORT}`,
  });
  if (!testApiUrl) showFakeEngineNotice().catch(console.warn);
} else {
  // The server runs on the computer that serves the bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  startApp({ ...deviceServices, speechInput: typedSpeechInput, apiUrl: `http://${hostname}:${API_PORT}` });
  showFakeEngineNotice().catch(console.warn);
}
