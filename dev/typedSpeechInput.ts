import { create } from "zustand";
import { microphoneInput } from "../src/audioMode/microphoneInput";
import type { CapturedUtterance, SpeechInput } from "../src/services/speechInput";
import { fetchIsFakeEngine } from "./fakeEngineNotice";

/** `submitText` is set while Audio mode waits for a typed utterance. */
export const useTypedUtterance = create<{ submitText: ((text: string) => void) | null }>(() => ({ submitText: null }));

let isFakeEngine = false;

/** The fake engine cannot hear, so with it an utterance is typed. With a speech server, the microphone is used. */
export const typedSpeechInput: SpeechInput = {
  async requestAccess(explainDialog) {
    isFakeEngine = await fetchIsFakeEngine().catch(() => false);
    return isFakeEngine || microphoneInput.requestAccess(explainDialog);
  },
  captureUtterance(request) {
    return isFakeEngine ? waitForTypedText(request.stopSignal) : microphoneInput.captureUtterance(request);
  },
};

async function waitForTypedText(stopSignal: AbortSignal): Promise<CapturedUtterance | null> {
  if (stopSignal.aborted) return null;
  const text = await new Promise<string>((resolve) => {
    useTypedUtterance.setState({ submitText: resolve });
    stopSignal.addEventListener("abort", () => resolve(""));
  });
  useTypedUtterance.setState({ submitText: null });
  return text.trim() ? { text } : null;
}
