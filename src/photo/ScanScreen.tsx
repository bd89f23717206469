import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { Redirect } from "expo-router";
import { ArrowClockwiseIcon } from "phosphor-react-native/src/icons/ArrowClockwise";
import { CameraIcon } from "phosphor-react-native/src/icons/Camera";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useAnnouncement } from "../audio/useAnnouncement";
import { getErrorMessage } from "../i18n/i18n";
import { SaveSessionButton } from "../translation/SaveSessionButton";
import { navigateBack } from "../ui/BackButton";
import { ErrorMessage } from "../ui/ErrorMessage";
import { IconButton } from "../ui/IconButton";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { shareText } from "../ui/textSharing";
import { spacing } from "../ui/theme";
import { type ScanJob, useCurrentScanJob } from "./scanJob";
import { ScanLanguageButton } from "./ScanLanguageButton";
import { ScanPreview } from "./ScanPreview";
import { ScanProgress } from "./ScanProgress";
import { countTranslatedBlocks, formatScanText, type PhotoScan } from "./scans";
import { ScanViewer } from "./ScanViewer";

export function ScanScreen(): ReactNode {
  const job = useCurrentScanJob((state) => state.job);
  return job ? <ScanJobScreen job={job} /> : <Redirect href="/photo" />;
}

function ScanJobScreen({ job }: { job: ScanJob }): ReactNode {
  const { t } = useTranslation();
  const state = useStore(job.store);
  const { imageUri, scan, error } = state;
  useEffect(() => () => job.discardScan(), [job]);

  if (!imageUri || !scan || countTranslatedBlocks(scan) === 0) {
    return (
      <Screen header={<ScreenHeader title={t("home.photo.title")} />}>
        <ScanPreview job={job} {...state} />
      </Screen>
    );
  }

  const source = t(`languages.${scan.sourceLang ?? "auto"}`);
  const target = t(`languages.${scan.targetLang}`);
  const header = (
    <ScreenHeader
      title={t("home.photo.title")}
      subtitle={source === target ? source : t("translation.direction", { source, target })}
    >
      <SaveSessionButton sessionId={scan.sessionId} />
      <IconButton
        label={t("common.share")}
        icon={ExportIcon}
        iconWeight="bold"
        onPress={() => shareText(formatScanText(scan))}
      />
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      <ScanResult job={job} scan={scan} imageUri={imageUri} error={error} />
    </Screen>
  );
}

type ResultProps = { job: ScanJob; scan: PhotoScan; imageUri: string; error: unknown };

function ScanResult({ job, scan, imageUri, error }: ResultProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t("photo.translationReady"));
  useEffect(() => void notificationAsync(NotificationFeedbackType.Success), []);

  const progress = scan.status !== "completed" && <ScanProgress scan={scan} />;
  return (
    <ScanViewer
      scan={scan}
      imageUri={imageUri}
      imageRotationDegrees={scan.rotationDegrees}
      status={error ? <ScanFailure error={error} onRetry={() => job.runScan()} /> : progress}
      barAction={<IconButton label={t("photo.newPhoto")} icon={CameraIcon} onPress={navigateBack} />}
      textAction={<ScanLanguageButton job={job} scan={scan} />}
    />
  );
}

function ScanFailure({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.failure}>
      <View style={styles.message}>
        <ErrorMessage message={getErrorMessage(error)} />
      </View>
      <IconButton
        label={t("common.retry")}
        icon={ArrowClockwiseIcon}
        iconWeight="bold"
        tone="primarySoft"
        onPress={onRetry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  message: { flex: 1 },
});
