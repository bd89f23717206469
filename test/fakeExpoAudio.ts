/** Replaces expo-audio in Jest. Tests set `fakeMicrophone.permission` and read the rest. */
import { useEffect } from "react";

/** After "deniedOnce", which only Android has, the dialog opens again. */
type PermissionStatus = "granted" | "denied" | "deniedOnce" | "undetermined";
type FakeMicrophone = { permission: PermissionStatus; isOpen: boolean; decibels: number; clipCount: number };

const INITIAL_MICROPHONE: FakeMicrophone = { permission: "granted", isOpen: false, decibels: -20, clipCount: 0 };

export const fakeMicrophone = { ...INITIAL_MICROPHONE };

export function resetFakeMicrophone(): void {
  Object.assign(fakeMicrophone, INITIAL_MICROPHONE);
}

let isRecorderReleased = false;

export const fakeRecorder = {
  get uri(): string {
    return `file:///clip-${fakeMicrophone.clipCount}.m4a`;
  },
  prepareToRecordAsync: jest.fn(async () => {
    fakeMicrophone.clipCount += 1;
    fakeMicrophone.isOpen = true;
  }),
  record: jest.fn(),
  getStatus: jest.fn(() => ({ metering: fakeMicrophone.decibels })),
  stop: jest.fn(async () => {
    fakeMicrophone.isOpen = false;
    if (isRecorderReleased) throw new Error("stop was called on a released recorder");
  }),
};

export const RecordingPresets = { HIGH_QUALITY: {} };
export const setAudioModeAsync = jest.fn(async () => {});

export function useAudioRecorder(): typeof fakeRecorder {
  useEffect(() => {
    isRecorderReleased = false;
    return () => void (isRecorderReleased = true);
  }, []);
  return fakeRecorder;
}

export const getRecordingPermissionsAsync = jest.fn(async () => ({
  status: fakeMicrophone.permission === "deniedOnce" ? "denied" : fakeMicrophone.permission,
  granted: fakeMicrophone.permission === "granted",
  canAskAgain: fakeMicrophone.permission !== "denied",
}));

export const requestRecordingPermissionsAsync = jest.fn(() => {
  if (fakeMicrophone.permission !== "denied") fakeMicrophone.permission = "granted";
  return getRecordingPermissionsAsync();
});
