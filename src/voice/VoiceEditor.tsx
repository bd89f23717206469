import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useIsMicrophoneDenied } from "../audio/microphonePermission";
import { SourceLanguageSheet } from "../translation/SourceLanguageSheet";
import { SourceTextField } from "../translation/SourceTextField";
import type { VoiceTranslation, VoiceView } from "./useVoiceTranslation";

type Props = { editor: Extract<VoiceView, { type: "editor" }>; voice: VoiceTranslation };

export function VoiceEditor({ editor: { text, isAlreadyInTarget, candidateLangs }, voice }: Props): ReactNode {
  const { t } = useTranslation();
  const isMicrophoneDenied = useIsMicrophoneDenied();
  const { source, target } = voice.pair;

  return (
    <>
      <SourceTextField
        t={t}
        autoFocus={!isMicrophoneDenied && !candidateLangs && !isAlreadyInTarget}
        language={source === "auto" ? undefined : source}
        value={text}
        onChangeText={voice.editText}
        errorMessage={isAlreadyInTarget ? t("voice.alreadyInTarget", { language: t(`languages.${target}`) }) : null}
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
