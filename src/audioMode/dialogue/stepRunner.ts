import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";
import { AppState } from "react-native";
import { waitForTimeout } from "../../audio/waitForTimeout";
import type { Dialogue, StepState, StepView } from "./dialogue";
import { DialogueEndedError } from "./errors";

export type StepRunner = { runStep: Dialogue["runStep"]; handleTap: () => void; endDialogue: () => void };

/** iOS silences a haptic as soon as the microphone opens. */
const HAPTIC_DURATION_MS = 120;
/** A tap that was meant to end a turn can arrive just after the end of speech was detected, and must not cancel it. */
const LATE_TAP_WINDOW_MS = 700;

const STATE_HAPTICS: Record<StepState, () => Promise<void>> = {
  idle: () => notificationAsync(NotificationFeedbackType.Success),
  waiting: () => selectionAsync(),
  listening: () => impactAsync(ImpactFeedbackStyle.Heavy),
  working: () => impactAsync(ImpactFeedbackStyle.Medium),
  speaking: () => impactAsync(ImpactFeedbackStyle.Light),
};

export function isAppInBackground(): boolean {
  return AppState.currentState === "background";
}

/** Runs one dialogue's steps. In the background the next step waits, so a phone call loses nothing. */
export function createStepRunner(showView: (view: StepView) => void): StepRunner {
  let tapController = new AbortController();
  let currentState: StepState | null = null;
  let hasEnded = false;
  let ignoreTapsUntil = 0;
  let resumeDialogue: (() => void) | undefined;

  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    const isUsingAudio = currentState === "listening" || currentState === "speaking";
    if (appState === "background" && isUsingAudio) tapController.abort();
    if (appState === "active") resumeDialogue?.();
  });

  function throwIfEnded(): void {
    if (hasEnded) throw new DialogueEndedError();
  }

  async function playStateHaptic(state: StepState): Promise<void> {
    if (state === currentState) return;
    currentState = state;
    void STATE_HAPTICS[state]();
    if (state === "listening") await waitForTimeout(HAPTIC_DURATION_MS, tapController.signal);
  }

  return {
    async runStep(view, step) {
      if (isAppInBackground() && !hasEnded) await new Promise<void>((resolve) => (resumeDialogue = resolve));
      throwIfEnded();
      if (currentState === "listening" && !tapController.signal.aborted)
        ignoreTapsUntil = Date.now() + LATE_TAP_WINDOW_MS;
      tapController = new AbortController();
      showView(view);
      await playStateHaptic(view.state);
      throwIfEnded();
      return step(tapController.signal).finally(throwIfEnded);
    },
    handleTap() {
      if (Date.now() >= ignoreTapsUntil) tapController.abort();
    },
    endDialogue() {
      hasEnded = true;
      appStateSubscription.remove();
      tapController.abort();
      resumeDialogue?.();
    },
  };
}
