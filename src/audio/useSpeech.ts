import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";
import type { LangCode } from "../api/types";
import { i18n } from "../i18n/i18n";
import { showToast } from "../ui/toast";
import { type SpeechContent, speakText } from "./audioArbiter";
import type { SpeechOutcome } from "./synthesizeSpeech";
import { useKeepAwakeWhile } from "./useKeepAwakeWhile";

export type Speech = {
  /** The content being spoken, or null. */
  currentContent: SpeechContent | null;
  startSpeaking: (content: SpeechContent) => Promise<SpeechOutcome>;
  stopSpeaking: () => void;
};

export function isSpeechFailure(outcome: SpeechOutcome): outcome is "no_voice" | "failed" {
  return outcome === "no_voice" || outcome === "failed";
}

/** Speech for one screen: it stops when the screen loses focus, and a failure is reported with a toast and a haptic. */
export function useSpeech(): Speech {
  const [currentContent, setCurrentContent] = useState<SpeechContent | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  // iOS stops speech when the screen locks.
  useKeepAwakeWhile(currentContent !== null);

  const startSpeaking = useCallback(async (content: SpeechContent) => {
    const controller = new AbortController();
    controllerRef.current = controller;
    setCurrentContent(content);

    const outcome = await speakText(content, controller.signal);

    if (controllerRef.current === controller) setCurrentContent(null);
    if (isSpeechFailure(outcome)) reportSpeechFailure(outcome, content.language);
    return outcome;
  }, []);

  const stopSpeaking = useCallback(() => controllerRef.current?.abort(), []);
  useFocusEffect(useCallback(() => stopSpeaking, [stopSpeaking]));

  return { currentContent, startSpeaking, stopSpeaking };
}

export function reportSpeechFailure(failure: "no_voice" | "failed", language: LangCode): void {
  void notificationAsync(NotificationFeedbackType.Warning);
  showToast(i18n.t(`speech.${failure}`, { language: i18n.t(`languages.${language}`) }));
}
