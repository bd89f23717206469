import type * as SecureStore from "expo-secure-store";
import type { SpeechOptions, Voice } from "expo-speech";
import type { View } from "react-native";
import type { FileStorage } from "./fileStorage";
import type { PcmBuffer, PcmStream } from "./pcmStream";
import type { SocketClass } from "./socketClass";
import type { SpeechInput } from "./speechInput";

export type AppearancePreference = "system" | "light" | "dark";

/** What only a phone provides. The entry point passes an implementation to `startApp`. */
export type DeviceServices = {
  tokenStorage: Pick<typeof SecureStore, "getItemAsync" | "setItemAsync" | "deleteItemAsync">;
  files: FileStorage;
  openPcmStream: (onBuffer: (buffer: PcmBuffer) => void) => Promise<PcmStream>;
  /** Returns a WebSocket class whose handshake carries `token`. */
  createSocketClass: (token: string) => SocketClass;
  speech: {
    speak: (text: string, options: SpeechOptions) => void;
    stop: () => Promise<void>;
    getAvailableVoicesAsync: () => Promise<Voice[]>;
  };
  screenReader: {
    isEnabled: () => Promise<boolean>;
    announceText: (text: string) => void;
    focusView: (view: View) => void;
  };
  system: {
    openSettings: () => Promise<void>;
    shareText: (text: string) => Promise<unknown>;
    setAppearance: (appearance: AppearancePreference) => void;
  };
};

export type Services = DeviceServices & { apiUrl: string; speechInput: SpeechInput };

let currentServices: Services | undefined;

export function setServices(services: Services): void {
  currentServices = services;
}

export function getServices(): Services {
  if (!currentServices) throw new Error("getServices was called before setServices");
  return currentServices;
}
