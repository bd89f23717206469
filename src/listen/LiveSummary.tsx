import type { TFunction } from "i18next";
import { SpeakerHighIcon } from "phosphor-react-native/src/icons/SpeakerHigh";
import { SpeakerSlashIcon } from "phosphor-react-native/src/icons/SpeakerSlash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { stopSpeech } from "../audio/audioArbiter";
import { isSpeechFailure, reportSpeechFailure } from "../audio/useSpeech";
import { IconButton } from "../ui/IconButton";
import type { ListenSession } from "./api";
import { speakSummary } from "./listenSession";
import { isLiveStatus, type ListenState, useListenSession } from "./listenStore";
import { getLastMinuteSummary, SUMMARY_INTERVAL_SECONDS } from "./summaries";
import { SummaryCard } from "./SummaryCard";

export function LiveSummary({ session }: { session: ListenSession }): ReactNode {
  const { t } = useTranslation();
  const status = useListenSession((state) => state.status);
  const statusText = useListenSession((state) => getStatusText(state, t));
  const isSpeaking = useListenSession((state) => state.isSpeakingSummary);
  if (!session.overview && status === "failed") return null;

  async function readSummary(): Promise<void> {
    const outcome = await speakSummary();
    if (isSpeechFailure(outcome)) reportSpeechFailure(outcome, session.targetLang);
  }

  const speechButton = (
    <IconButton
      label={t(isSpeaking ? "listen.stopReading" : "listen.readSummary")}
      icon={isSpeaking ? SpeakerSlashIcon : SpeakerHighIcon}
      tone="primary"
      onPress={isSpeaking ? stopSpeech : readSummary}
    />
  );

  return (
    <SummaryCard
      overview={session.overview || t(isLiveStatus(status) ? "listen.noSummary" : "listen.summaryFollows")}
      lastMinute={getLastMinuteSummary(session, status)}
      language={session.targetLang}
      statusText={statusText}
      action={session.overview ? speechButton : null}
    />
  );
}

function getStatusText({ status, session, elapsedSeconds }: ListenState, t: TFunction): string | undefined {
  if (status === "paused") return t("listen.paused");
  if (session?.summaryStatus === "pending") return t("listen.updating");
  if (session?.summaryStatus === "failed") return t("listen.summaryFailed");
  if (status !== "listening") return undefined;
  return t("listen.updatesIn", { seconds: SUMMARY_INTERVAL_SECONDS - (elapsedSeconds % SUMMARY_INTERVAL_SECONDS) });
}
