import { useLocalSearchParams } from "expo-router";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { navigateBack } from "../ui/BackButton";
import { ErrorState } from "../ui/ErrorState";
import { IconButton } from "../ui/IconButton";
import { ListSkeleton } from "../ui/ListSkeleton";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { SavedPhoto } from "./SavedPhoto";
import { SavedTranscript } from "./SavedTranscript";
import { SessionActions } from "./SessionActions";
import { formatLanguages, getSessionTitle } from "./sessionLabels";
import { useSessionDetail } from "./sessionQueries";

export function SessionScreen(): ReactNode {
  const { t } = useTranslation();
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const { data: session, error, refetch } = useSessionDetail(sessionId);
  const [areActionsOpen, setAreActionsOpen] = useState(false);

  if (!session) {
    return (
      <Screen header={<ScreenHeader title={t("home.history")} />}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton />}
      </Screen>
    );
  }

  const title = getSessionTitle(session);
  const header = (
    <ScreenHeader title={title} subtitle={formatLanguages(session)}>
      <IconButton
        label={t("history.actions", { title })}
        icon={DotsThreeIcon}
        iconWeight="bold"
        onPress={() => setAreActionsOpen(true)}
      />
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      {session.type === "photo" ? <SavedPhoto scans={session.scans} /> : <SavedTranscript session={session} />}
      {areActionsOpen && (
        <SessionActions session={session} onClose={() => setAreActionsOpen(false)} onDeleted={navigateBack} />
      )}
    </Screen>
  );
}
