import { MicrophoneIcon } from "phosphor-react-native/src/icons/Microphone";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useKeyboardState } from "react-native-keyboard-controller";
import type { Utterance } from "../api/types";
import { useIsMicrophoneDenied } from "../audio/microphonePermission";
import { isSpeechFailure, useSpeech } from "../audio/useSpeech";
import { useInterfaceLanguage } from "../i18n/i18n";
import { getSpokenTranslation } from "../translation/getSpokenTranslation";
import { MicrophoneDeniedCard } from "../translation/MicrophoneDeniedCard";
import { RecordingStatus } from "../translation/RecordingStatus";
import { SaveSessionButton } from "../translation/SaveSessionButton";
import { TurnStatus } from "../translation/TurnStatus";
import { Card } from "../ui/Card";
import { EmptyState } from "../ui/EmptyState";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { ScrollContent } from "../ui/ScrollContent";
import { Text } from "../ui/Text";
import { FullScreenTranslation } from "./FullScreenTranslation";
import { useVoiceTranslation } from "./useVoiceTranslation";
import { VoiceControls } from "./VoiceControls";
import { VoiceEditor } from "./VoiceEditor";
import { VoiceResult } from "./VoiceResult";

export function VoiceScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useInterfaceLanguage();
  const isMicrophoneDenied = useIsMicrophoneDenied();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const speech = useSpeech();
  const [fullScreenUtterance, setFullScreenUtterance] = useState<Utterance | null>(null);
  const voice = useVoiceTranslation(speakTranslation);
  const { view, turn, recording } = voice;

  async function speakTranslation(utterance: Utterance): Promise<void> {
    const outcome = await speech.startSpeaking(getSpokenTranslation(utterance));
    if (isSpeechFailure(outcome)) setFullScreenUtterance(utterance);
  }

  function renderContent(): ReactNode {
    if (recording.isRecording) return <RecordingStatus recording={recording} language={language} color="primaryText" />;
    if (view.type === "editor") return <VoiceEditor editor={view} voice={voice} />;
    if (view.type === "result") {
      return (
        <VoiceResult
          utterance={view.utterance}
          isDetected={voice.pair.source === "auto"}
          isSpeaking={speech.currentContent !== null}
          onReplay={() => speakTranslation(view.utterance)}
          onStop={speech.stopSpeaking}
          onEdit={() => voice.editText(view.utterance.sourceText)}
          onExpand={() => setFullScreenUtterance(view.utterance)}
        />
      );
    }
    return (
      <>
        {turn.state.request?.text ? (
          <Card>
            <Text variant="heading" weight="regular" numberOfLines={6}>
              {turn.state.request.text}
            </Text>
          </Card>
        ) : null}
        <TurnStatus turn={turn} language={language} color="primaryText" />
      </>
    );
  }

  const header = (
    <ScreenHeader title={t("home.voice.title")}>
      {view.type === "result" && <SaveSessionButton sessionId={view.utterance.sessionId} />}
    </ScreenHeader>
  );

  return (
    <Screen header={header} footer={<VoiceControls voice={voice} />}>
      {view.type === "empty" && !recording.isRecording ? (
        <EmptyState icon={MicrophoneIcon} title={t("voice.emptyTitle")} description={t("voice.emptyDescription")} />
      ) : (
        <ScrollContent>
          {isMicrophoneDenied && !isKeyboardVisible && <MicrophoneDeniedCard />}
          {renderContent()}
        </ScrollContent>
      )}
      {fullScreenUtterance && (
        <FullScreenTranslation utterance={fullScreenUtterance} onClose={() => setFullScreenUtterance(null)} />
      )}
    </Screen>
  );
}
