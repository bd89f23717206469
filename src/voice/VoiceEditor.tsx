import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { countCharacters, MAX_TEXT_LENGTH } from "../api/limits";
import { useIsMicrophoneDenied } from "../audio/microphonePermission";
import { SourceLanguageSheet } from "../translation/SourceLanguageSheet";
import { TextField } from "../ui/TextField";
import type { VoiceTranslation, VoiceView } from "./useVoiceTranslation";

type Props = { editor: Extract<VoiceView, { type: "editor" }>; voice: VoiceTranslation };

export function VoiceEditor({ editor: { text, isAlreadyInTarget, candidateLangs }, voice }: Props): ReactNode {
  const { t } = useTranslation();
  const isMicrophoneDenied = useIsMicrophoneDenied();
  const { source, target } = voice.pair;

  function getInputError(): string | null {
    if (countCharacters(text) > MAX_TEXT_LENGTH) return t("common.invalidLength", { max: MAX_TEXT_LENGTH });
    return isAlreadyInTarget ? t("voice.alreadyInTarget", { language: t(`languages.${target}`) }) : null;
  }

  return (
    <>
      <TextField
        label={t("translation.text")}
        isLabelVisible={false}
        placeholder={t("translation.textPlaceholder")}
        multiline
        autoFocus={!isMicrophoneDenied && !candidateLangs && !isAlreadyInTarget}
        language={source === "auto" ? undefined : source}
        characterLimit={MAX_TEXT_LENGTH}
        value={text}
        onChangeText={voice.editText}
        errorMessage={getInputError()}
      />
      {candidateLangs && (
        <SourceLanguageSheet
          text={text}
          candidates={candidateLangs}
          onSelect={(sourceLang) => voice.translateText(text, sourceLang)}
          onClose={() => voice.editText(text)}
        />
      )}
    </>
  );
}
