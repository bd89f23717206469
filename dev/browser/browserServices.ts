import { setStringAsync } from "expo-clipboard";
import type { DeviceServices } from "../../src/services/services";
import { showToast } from "../../src/ui/toast";
import { browserFileStorage } from "./browserFileStorage";
import { openBrowserPcmStream } from "./browserPcmStream";
import { browserSpeech } from "./browserSpeech";

/** Stand-ins for what a browser lacks. The browser tests read their console lines. */
export const browserServices: DeviceServices = {
  tokenStorage: {
    getItemAsync: async (key) => localStorage.getItem(key),
    setItemAsync: async (key, value) => localStorage.setItem(key, value),
    deleteItemAsync: async (key) => localStorage.removeItem(key),
  },
  files: browserFileStorage,
  openPcmStream: openBrowserPcmStream,
  // A browser cannot set a handshake header, so server/dev/subprotocol_token.py reads the token from the subprotocols.
  createSocketClass: (token) =>
    class extends WebSocket {
      constructor(url: string) {
        super(url, ["bearer", token]);
      }
    },
  speech: browserSpeech,
  screenReader: {
    isEnabled: async () => false,
    announceText: (text) => console.info(`[announcement] ${text}`),
    focusView: (view) => view.focus(),
  },
  system: {
    openSettings: async () => showToast("In the preview, change permissions in the browser’s address bar."),
    shareText: async (text) => {
      await setStringAsync(text);
      showToast("The preview copies the text instead of sharing it.");
    },
    setAppearance: (appearance) => {
      document.documentElement.style.colorScheme = appearance === "system" ? "light dark" : appearance;
    },
  },
};
