import { EarSlashIcon } from "phosphor-react-native/src/icons/EarSlash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAnnouncement } from "../audio/useAnnouncement";
import { EmptyState } from "../ui/EmptyState";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { ScrollContent } from "../ui/ScrollContent";
import { radius, spacing } from "../ui/theme";
import type { ListenSession } from "./api";
import { ElapsedTimeBadge } from "./ElapsedTimeBadge";
import { LeaveConfirmation } from "./LeaveConfirmation";
import { isLiveStatus, useListenSession } from "./listenStore";
import { LiveSummary } from "./LiveSummary";
import { LiveTranscript } from "./LiveTranscript";
import { LiveControls, StoppedControls } from "./SessionControls";
import { SessionNotices } from "./SessionNotices";

/** A session from its start until the user leaves it. */
export function SessionView({ session }: { session: ListenSession }): ReactNode {
  const { t } = useTranslation();
  const status = useListenSession((state) => state.status);
  const isLive = isLiveStatus(status);
  useAnnouncement(status === "empty" ? t("listen.nothingHeard") : null);

  const source = t(`languages.${session.sourceLang}`);
  const target = t(`languages.${session.targetLang}`);
  const header = (
    <ScreenHeader
      title={t("home.listen.title")}
      subtitle={source === target ? source : t("translation.direction", { source, target })}
    >
      <ElapsedTimeBadge />
    </ScreenHeader>
  );
  const footer = isLive ? <LiveControls /> : <StoppedControls sessionId={session.id} />;

  if (status === "empty") {
    return (
      <Screen header={header} footer={footer}>
        <EmptyState
          icon={EarSlashIcon}
          tone="warning"
          title={t("listen.nothingHeardTitle")}
          description={t("listen.nothingHeardDescription")}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={footer}>
      <ScrollContent style={styles.summaryPane} contentContainerStyle={styles.summaryContent}>
        <SessionNotices />
        <LiveSummary session={session} />
      </ScrollContent>
      <LiveTranscript hasOriginal={session.sourceLang !== session.targetLang} />
      {isLive && <LeaveConfirmation />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The rounded corners are those of a summary card that is too long for the pane.
  summaryPane: {
    flexGrow: 0,
    maxHeight: "55%",
    marginHorizontal: spacing.lg,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  summaryContent: { paddingHorizontal: 0, paddingBottom: 0 },
});
