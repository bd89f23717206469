import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useProfile } from "../api/account";
import type { LangCode, Utterance } from "../api/types";
import { type Recording, useRecording } from "../audio/useRecording";
import { isSpeechFailure, useSpeech } from "../audio/useSpeech";
import type { TurnInput, TurnResult } from "../translation/api";
import { getSpokenTranslation } from "../translation/getSpokenTranslation";
import {
  getDefaultCounterpart,
  type Speaker,
  type SpeakerLanguages,
  useLanguagePairs,
} from "../translation/languagePairs";
import { useSaveSession } from "../translation/useSaveSession";
import { type Turn, useTurn } from "../translation/useTurn";
import { buildConversationTurn } from "./buildConversationTurn";
import { setSpeakerLanguage } from "./speakers";

export type Conversation = {
  languages: SpeakerLanguages;
  utterances: Utterance[];
  /** Whose recording or turn is the current one. */
  activeSpeaker: Speaker;
  recording: Recording;
  turn: Turn;
  /** The device could not speak the last translation, so the listener has to read it. */
  hasSpeechFailed: boolean;
  isSaved: boolean;
  saveToHistory: () => void;
  changeLanguage: (speaker: Speaker, language: LangCode) => void;
  translateSpeech: (speaker: Speaker) => Promise<void>;
  translateInput: (speaker: Speaker, input: TurnInput) => void;
  speakUtterance: (utterance: Utterance) => Promise<void>;
};

export function useConversation(): Conversation {
  const { homeLanguage } = useProfile();
  const storedLanguages = useLanguagePairs((pairs) => pairs.conversation);
  const languages = storedLanguages ?? { A: homeLanguage, B: getDefaultCounterpart(homeLanguage) };
  const [sessionId] = useState(randomUUID);
  const [utterances, setUtterances] = useState<Utterance[]>([]);
  const [activeSpeaker, setActiveSpeaker] = useState<Speaker>("A");
  const [hasSpeechFailed, setHasSpeechFailed] = useState(false);
  const { isSaved, saveToHistory } = useSaveSession(sessionId);
  const { startSpeaking } = useSpeech();
  const recording = useRecording();
  const turn = useTurn(handleResult);

  function handleResult(result: TurnResult): void {
    // Both languages are given, so the server never asks for one.
    if (result.status !== "translated") return;
    setUtterances((previousUtterances) => [...previousUtterances, result.utterance]);
    if (isSaved) saveToHistory();
    void speakUtterance(result.utterance);
  }

  async function speakUtterance(utterance: Utterance): Promise<void> {
    setHasSpeechFailed(false);
    setHasSpeechFailed(isSpeechFailure(await startSpeaking(getSpokenTranslation(utterance))));
  }

  function translateInput(speaker: Speaker, input: TurnInput): void {
    setActiveSpeaker(speaker);
    turn.submitTurn(buildConversationTurn({ sessionId, languages, speaker }, input));
  }

  async function translateSpeech(speaker: Speaker): Promise<void> {
    setActiveSpeaker(speaker);
    const clip = await recording.startRecording();
    if (clip) translateInput(speaker, { clip });
  }

  function changeLanguage(speaker: Speaker, language: LangCode): void {
    recording.cancelRecording();
    useLanguagePairs.setState({ conversation: setSpeakerLanguage(languages, speaker, language) });
  }

  return {
    languages,
    utterances,
    activeSpeaker,
    recording,
    turn,
    hasSpeechFailed,
    isSaved,
    saveToHistory,
    changeLanguage,
    translateSpeech,
    translateInput,
    speakUtterance,
  };
}
