import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import { CloudArrowUpIcon } from "phosphor-react-native/src/icons/CloudArrowUp";
import { MicrophoneSlashIcon } from "phosphor-react-native/src/icons/MicrophoneSlash";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useIsOnline } from "../api/connectivity";
import { useAnnouncement } from "../audio/useAnnouncement";
import { getErrorMessage } from "../i18n/i18n";
import { ErrorMessage } from "../ui/ErrorMessage";
import { Notice } from "../ui/Notice";
import { isLiveStatus, useListenSession } from "./listenStore";
import { MAX_RECORDING_MS } from "./SessionRecorder";
import { describeDelay } from "./uploadResults";

/** The controller announces the notices of a live session, because they also apply in audio mode. */
export function SessionNotices(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const status = useListenSession((state) => state.status);
  const isDelayed = useListenSession((state) => state.isDelayed);
  const uploadError = useListenSession((state) => state.uploadError);
  const hasReachedLimit = useListenSession((state) => state.elapsedSeconds * 1000 >= MAX_RECORDING_MS);

  return (
    <>
      {status === "interrupted" && <Notice tone="error" icon={MicrophoneSlashIcon} text={t("listen.interrupted")} />}
      {isLiveStatus(status) && isDelayed && (
        // Offline, the screen's banner already names the cause.
        <Notice tone="warning" icon={CloudArrowUpIcon} text={describeDelay(isOnline ? uploadError : null)} />
      )}
      {hasReachedLimit && <AnnouncedNotice tone="warning" icon={ClockIcon} text={t("errors.listen_limit_reached")} />}
      {status === "stopping" && (
        <AnnouncedNotice
          tone="secondarySoft"
          icon={CloudArrowUpIcon}
          text={t(isDelayed ? "listen.queued" : "listen.saving")}
        />
      )}
      {status === "saved" && (
        <AnnouncedNotice
          tone="secondarySoft"
          icon={CheckCircleIcon}
          weight="bold"
          text={t("translation.savedToHistory")}
        />
      )}
      {status === "failed" && <ErrorMessage message={getErrorMessage(uploadError)} />}
    </>
  );
}

function AnnouncedNotice(props: ComponentProps<typeof Notice>): ReactNode {
  useAnnouncement(props.text);
  return <Notice {...props} />;
}
