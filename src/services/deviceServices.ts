import * as SecureStore from "expo-secure-store";
import * as Speech from "expo-speech";
import { AccessibilityInfo, Appearance, Linking, Share } from "react-native";
import { deviceFileStorage } from "./fileStorage";
import { openPcmStream } from "./pcmStream";
import type { DeviceServices } from "./services";
import { createDeviceSocketClass } from "./socketClass";

export const deviceServices: DeviceServices = {
  tokenStorage: {
    getItemAsync: SecureStore.getItemAsync,
    // By default iOS refuses to read the item while the device is locked.
    setItemAsync: (key, value) =>
      SecureStore.setItemAsync(key, value, { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
    deleteItemAsync: SecureStore.deleteItemAsync,
  },
  files: deviceFileStorage,
  openPcmStream,
  createSocketClass: createDeviceSocketClass,
  speech: Speech,
  screenReader: {
    isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
    announceText: (text) => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
    focusView: (view) => AccessibilityInfo.sendAccessibilityEvent(view, "focus"),
  },
  system: {
    openSettings: () => Linking.openSettings(),
    shareText: (text) => Share.share({ message: text }),
    setAppearance: (appearance) => Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance),
  },
};
