import { type Voice, VoiceQuality } from "expo-speech";
import { LANG_CODES } from "../src/i18n/languages";
import type { FileStorage } from "../src/services/fileStorage";
import type { PcmBuffer } from "../src/services/pcmStream";
import type { DeviceServices } from "../src/services/services";
import { FakeSocket, resetFakeSocketServer } from "./fakeSocket";

type FakeDevice = {
  secrets: Map<string, string>;
  files: Map<string, string | Uint8Array>;
  deletedUris: string[];
  /** Delivers a buffer to the open PCM stream. Null while none is open. */
  emitPcmBuffer: ((buffer: PcmBuffer) => void) | null;
  voices: Voice[];
  spokenTexts: string[];
  announcements: string[];
  isScreenReaderEnabled: boolean;
};

export function buildVoice(language: string, identifier = `voice-${language}`): Voice {
  return { identifier, name: identifier, language, quality: VoiceQuality.Default };
}

function createFakeDevice(): FakeDevice {
  return {
    secrets: new Map(),
    files: new Map(),
    deletedUris: [],
    emitPcmBuffer: null,
    voices: LANG_CODES.map((language) => buildVoice(language)),
    spokenTexts: [],
    announcements: [],
    isScreenReaderEnabled: false,
  };
}

/** The state behind `fakeServices`, which tests arrange and assert on. */
export const fakeDevice = createFakeDevice();

export function resetFakeDevice(): void {
  Object.assign(fakeDevice, createFakeDevice());
  resetFakeSocketServer();
}

const fakeFileStorage: FileStorage = {
  readText: async (path) => fakeDevice.files.get(path)?.toString() ?? null,
  getUri: async (path) => (fakeDevice.files.has(path) ? `file:///${path}` : null),
  writeFile: async (path, content) => void fakeDevice.files.set(path, content),
  deleteFile: async (path) => void fakeDevice.files.delete(path),
  deleteDirectory: async (path) => {
    fakeDevice.files = new Map([...fakeDevice.files].filter(([filePath]) => !filePath.startsWith(path)));
  },
  deleteTemporaryFile: (uri) => void fakeDevice.deletedUris.push(uri),
  appendToForm: async (form, fieldName, file) => form.append(fieldName, file.uri),
};

export const fakeServices: DeviceServices = {
  tokenStorage: {
    getItemAsync: jest.fn(async (key) => fakeDevice.secrets.get(key) ?? null),
    setItemAsync: async (key, value) => void fakeDevice.secrets.set(key, value),
    deleteItemAsync: async (key) => void fakeDevice.secrets.delete(key),
  },
  files: fakeFileStorage,
  openPcmStream: jest.fn(async (onBuffer) => {
    fakeDevice.emitPcmBuffer = onBuffer;
    return { close: () => void (fakeDevice.emitPcmBuffer = null) };
  }),
  createSocketClass: () => FakeSocket,
  speech: {
    getAvailableVoicesAsync: jest.fn(async () => fakeDevice.voices),
    speak: jest.fn((text, options) => {
      fakeDevice.spokenTexts.push(text);
      options.onStart?.();
      options.onDone?.();
    }),
    stop: jest.fn(async () => {}),
  },
  screenReader: {
    isEnabled: async () => fakeDevice.isScreenReaderEnabled,
    announceText: (text) => void fakeDevice.announcements.push(text),
    focusView: jest.fn(),
  },
  system: { openSettings: jest.fn(async () => {}), shareText: jest.fn(async () => {}), setAppearance: jest.fn() },
};
