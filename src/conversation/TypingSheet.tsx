import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { createStore, type StoreApi, useStore } from "zustand";
import { isValidLength, MAX_TEXT_LENGTH } from "../api/limits";
import type { LangCode } from "../api/types";
import { getTranslator } from "../i18n/i18n";
import { NATIVE_LANGUAGE_NAMES } from "../i18n/languages";
import type { Speaker } from "../translation/languagePairs";
import { SourceTextField } from "../translation/SourceTextField";
import { Button } from "../ui/Button";
import { SegmentedControl } from "../ui/SegmentedControl";
import { Sheet } from "../ui/Sheet";
import type { Conversation } from "./useConversation";

type Props = {
  /** Who is typing, or null while the sheet is closed. */
  speaker: Speaker | null;
  conversation: Conversation;
  onChangeSpeaker: (speaker: Speaker | null) => void;
};

const SPEAKERS: Speaker[] = ["A", "B"];

export function TypingSheet({ speaker, conversation, onChangeSpeaker }: Props): ReactNode {
  const { t } = useTranslation();
  // The draft outlasts the sheet, and a store updates the field without the portal's delay.
  const [draftStore] = useState(() => createStore(() => ({ text: "" })));
  if (!speaker) return null;

  const { languages } = conversation;

  const submitText = (text: string): void => {
    conversation.translateInput(speaker, { text });
    draftStore.setState({ text: "" });
    onChangeSpeaker(null);
  };

  return (
    <Sheet title={t("translation.type")} onClose={() => onChangeSpeaker(null)}>
      <SegmentedControl
        value={speaker}
        options={SPEAKERS.map((value) => ({
          value,
          label: NATIVE_LANGUAGE_NAMES[languages[value]],
          language: languages[value],
        }))}
        onChange={onChangeSpeaker}
      />
      <TypingForm draftStore={draftStore} language={languages[speaker]} onSubmit={submitText} />
    </Sheet>
  );
}

type FormProps = { draftStore: StoreApi<{ text: string }>; language: LangCode; onSubmit: (text: string) => void };

function TypingForm({ draftStore, language, onSubmit }: FormProps): ReactNode {
  const t = getTranslator(language);
  const { text } = useStore(draftStore);

  return (
    <>
      <SourceTextField
        t={t}
        autoFocus
        language={language}
        value={text}
        onChangeText={(nextText) => draftStore.setState({ text: nextText })}
      />
      <Button
        label={t("translation.translate")}
        language={language}
        disabled={!isValidLength(text, MAX_TEXT_LENGTH)}
        onPress={() => onSubmit(text)}
      />
    </>
  );
}
