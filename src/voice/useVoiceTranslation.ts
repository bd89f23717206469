import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useProfile } from "../api/account";
import type { LangCode, Utterance } from "../api/types";
import { useIsMicrophoneDenied } from "../audio/microphonePermission";
import { type Recording, useRecording } from "../audio/useRecording";
import type { TurnInput, TurnResult } from "../translation/api";
import {
  getDefaultCounterpart,
  type LanguagePair,
  swapLanguages,
  useLanguagePairs,
} from "../translation/languagePairs";
import { type Turn, useTurn } from "../translation/useTurn";

export type VoiceView =
  | { type: "empty" }
  | { type: "editor"; text: string; isAlreadyInTarget?: boolean; candidateLangs?: LangCode[] }
  | { type: "turn" }
  | { type: "result"; utterance: Utterance };

export type VoiceTranslation = {
  view: VoiceView;
  pair: LanguagePair;
  turn: Turn;
  recording: Recording;
  changePair: (pair: LanguagePair) => void;
  swapPair: () => void;
  editText: (text: string) => void;
  closeEditor: () => void;
  /** `sourceLang` overrides the pair's source for this text only. */
  translateText: (text: string, sourceLang?: LangCode) => void;
  translateSpeech: () => Promise<void>;
};

export function useVoiceTranslation(onTranslated: (utterance: Utterance) => void): VoiceTranslation {
  const { homeLanguage } = useProfile();
  const pair = useLanguagePairs((pairs) => pairs.voice) ?? {
    source: "auto",
    target: getDefaultCounterpart(homeLanguage),
  };
  const [view, setView] = useState<VoiceView>({ type: "empty" });
  const isMicrophoneDenied = useIsMicrophoneDenied();
  const recording = useRecording();
  const turn = useTurn(handleResult);
  const utterance = view.type === "result" ? view.utterance : null;

  function handleResult(result: TurnResult): void {
    switch (result.status) {
      case "translated":
        setView({ type: "result", utterance: result.utterance });
        return onTranslated(result.utterance);
      case "language_uncertain":
        return setView({ type: "editor", text: result.sourceText, candidateLangs: result.candidateLangs });
      case "same_language":
        return setView({ type: "editor", text: result.sourceText, isAlreadyInTarget: true });
    }
  }

  // Each translation is its own session, so Save stores only the one on screen.
  function submitInput(input: TurnInput, { source, target }: LanguagePair): void {
    setView({ type: "turn" });
    turn.submitTurn({
      ...input,
      id: randomUUID(),
      sessionId: randomUUID(),
      sessionType: "voice",
      speaker: "single",
      sourceLang: source === "auto" ? undefined : source,
      targetLang: target,
    });
  }

  function translateText(text: string, sourceLang?: LangCode): void {
    if (sourceLang === pair.target) setView({ type: "editor", text, isAlreadyInTarget: true });
    else submitInput({ text }, { source: sourceLang ?? pair.source, target: pair.target });
  }

  async function translateSpeech(): Promise<void> {
    const clip = await recording.startRecording();
    if (clip) submitInput({ clip }, useLanguagePairs.getState().voice ?? pair);
  }

  function swapPair(): void {
    useLanguagePairs.setState({ voice: swapLanguages(pair, utterance?.sourceLang ?? homeLanguage) });
  }

  function changePair(nextPair: LanguagePair): void {
    if (nextPair.source === nextPair.target) return swapPair();
    useLanguagePairs.setState({ voice: nextPair });
    if (view.type === "editor") editText(view.text);
    if (utterance && nextPair.target !== pair.target && nextPair.target !== utterance.sourceLang) {
      submitInput({ text: utterance.sourceText }, { source: utterance.sourceLang, target: nextPair.target });
    }
  }

  function editText(text: string): void {
    turn.discardTurn();
    setView({ type: "editor", text });
  }

  return {
    view: isMicrophoneDenied && view.type === "empty" ? { type: "editor", text: "" } : view,
    pair,
    turn,
    recording,
    changePair,
    swapPair,
    editText,
    closeEditor: () => setView({ type: "empty" }),
    translateText,
    translateSpeech,
  };
}
