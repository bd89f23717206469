import AsyncStorage from "@react-native-async-storage/async-storage";
import { notifyManager, onlineManager } from "@tanstack/react-query";
import { act, cleanup, configure } from "@testing-library/react-native";
import "react-native-worklets";
import { clearAccount } from "../src/api/account";
import { queryClient } from "../src/api/queryClient";
import { stopSpeech } from "../src/audio/audioArbiter";
import { microphoneInput } from "../src/audioMode/microphoneInput";
import { setInterfaceLanguage } from "../src/i18n/i18n";
import { setServices } from "../src/services/services";
import { watchStoredState } from "../src/shell/storedState";
import { usePreferences } from "../src/storage/preferences";
import { hideToast } from "../src/ui/toast";
import { fakeServices, resetFakeDevice } from "./fakeDevice";
import { resetFakeMicrophone } from "./fakeExpoAudio";
import { resetFakeCamera } from "./fakeExpoCamera";
import { API_URL, mockServer } from "./mockServer";

configure({ asyncUtilTimeout: 8000 });
setServices({ ...fakeServices, apiUrl: API_URL, speechInput: microphoneInput });
setInterfaceLanguage("en");
watchStoredState();

// Garbage collection timers would keep Jest running after the last test.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

// A background query can settle at any point of a test.
notifyManager.setNotifyFunction((notify) => act(notify));

// FlashList sets state in an animation frame. The worklets mock, imported above, installs the function replaced here.
const requestFrame = globalThis.requestAnimationFrame;
globalThis.requestAnimationFrame = (callback) => requestFrame((time) => act(() => callback(time)));

beforeAll(() => mockServer.listen({ onUnhandledRequest: "error" }));

afterEach(async () => {
  cleanup();
  jest.useRealTimers();
  stopSpeech();
  hideToast();
  await clearAccount();
  queryClient.clear();
  usePreferences.resetState();
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
  mockServer.resetHandlers();
  resetFakeDevice();
  resetFakeMicrophone();
  resetFakeCamera();
});
