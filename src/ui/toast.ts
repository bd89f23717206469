import { create } from "zustand";
import { announceText } from "../audio/audioArbiter";
import { getErrorMessage } from "../i18n/i18n";

const MIN_DURATION_MS = 2500;
const READING_MS_PER_CHARACTER = 60;

export const useToast = create<{ message: string | null }>(() => ({ message: null }));

let hideTimer: ReturnType<typeof setTimeout> | undefined;

/** Shows `message` briefly above every screen, and announces it to the screen reader. */
export function showToast(message: string): void {
  useToast.setState({ message });
  announceText(message);
  clearTimeout(hideTimer);
  hideTimer = setTimeout(hideToast, MIN_DURATION_MS + message.length * READING_MS_PER_CHARACTER);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error));
}

export function hideToast(): void {
  clearTimeout(hideTimer);
  useToast.setState({ message: null });
}
