/** Drives Audio mode as a blind user does. Each action resolves to what the app speaks before it waits again. */
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { HttpResponse } from "msw";
import { getProfile } from "../src/api/account";
import type { Profile } from "../src/api/types";
import { i18n } from "../src/i18n/i18n";
import { fakeDevice, fakeServices } from "./fakeDevice";
import { fakeMicrophone } from "./fakeExpoAudio";
import { mockEndpoint, respondWithJson } from "./mockServer";
import { renderSignedInApp } from "./renderApp";

const speakMock = jest.mocked(fakeServices.speech.speak);
const speakToEnd = speakMock.getMockImplementation();
let unfinishedText: string | null = null;

beforeEach(() => {
  unfinishedText = null;
  speakMock.mockImplementation((text, options) =>
    speakToEnd?.(text, text === unfinishedText ? { ...options, onDone: undefined } : options),
  );
});

/** Keeps the app speaking `text` until a tap interrupts it. */
export function prolongSpeech(text: string): void {
  unfinishedText = text;
}

export function getSpeechLanguage(text: string): string | undefined {
  return speakMock.mock.calls.findLast(([spokenText]) => spokenText === text)?.[1].language;
}

export function getAudioModeButton(): ReturnType<typeof screen.getByRole> {
  return screen.getByRole("button", { name: i18n.t("profileSetup.audioMode") });
}

export function isTextShown(text: string): boolean {
  return screen.queryAllByText(text, { includeHiddenElements: true }).length > 0;
}

function isWaitingForUser(): boolean {
  const isRecording = fakeMicrophone.isOpen || fakeDevice.emitPcmBuffer !== null;
  const isSpeaking = fakeDevice.spokenTexts.at(-1) === unfinishedText;
  const isWaitingForTap = [i18n.t("audioMode.states.idle.title"), i18n.t("audioMode.states.waiting.hint")].some(
    isTextShown,
  );
  return isRecording || isSpeaking || isWaitingForTap || !getProfile().audioMode;
}

export async function collectSpeech(action: () => unknown): Promise<string[]> {
  fakeDevice.spokenTexts = [];
  await act(async () => void action());
  await waitFor(() => expect(isWaitingForUser()).toBe(true));
  // Whether the app says "Working" depends on the speed of the machine.
  return fakeDevice.spokenTexts.filter((text) => text !== i18n.t("common.working"));
}

export async function startAudioMode(profile: Partial<Profile> = {}, path = "/"): Promise<string[]> {
  mockEndpoint("patch", "/profile", (changes) => HttpResponse.json({ ...getProfile(), ...changes }));
  await renderSignedInApp(path, { audioMode: true, ...profile });
  await waitFor(() => expect(isWaitingForUser()).toBe(true), { timeout: 30_000 });
  return [...fakeDevice.spokenTexts];
}

export function tapScreen(): Promise<string[]> {
  if (fakeDevice.spokenTexts.at(-1) === unfinishedText) unfinishedText = null;
  return collectSpeech(() => fireEvent.press(getAudioModeButton()));
}

/** Says each of `utterances` in turn, after a tap where the microphone is closed. Resolves to the answer to the last. */
export async function sayUtterances(...utterances: string[]): Promise<string[]> {
  let answer: string[] = [];
  for (const text of utterances) {
    if (!fakeMicrophone.isOpen) await tapScreen();
    mockEndpoint("post", "/transcriptions", respondWithJson({ text }));
    answer = await tapScreen();
  }
  return answer;
}

/** Needs fake timers when the app pauses before `text`. */
export async function waitForSpeech(text: string): Promise<void> {
  await waitFor(() => expect(fakeDevice.spokenTexts.includes(text) && isWaitingForUser()).toBe(true), {
    timeout: 40_000,
  });
}
