import { CameraIcon } from "phosphor-react-native/src/icons/Camera";
import { ImageBrokenIcon } from "phosphor-react-native/src/icons/ImageBroken";
import { ScanIcon } from "phosphor-react-native/src/icons/Scan";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";
import { type ErrorCode, getErrorCode } from "../api/errors";
import { useAnnouncement } from "../audio/useAnnouncement";
import { getErrorMessage } from "../i18n/i18n";
import { navigateBack } from "../ui/BackButton";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { ErrorState } from "../ui/ErrorState";
import type { IconComponent } from "../ui/Icon";
import { radius, spacing } from "../ui/theme";
import { useColors } from "../ui/useTheme";
import { PhotoFrame } from "./PhotoFrame";
import type { ScanJob, ScanJobState } from "./scanJob";
import { ScanLanguageButton } from "./ScanLanguageButton";
import { ScanProgress } from "./ScanProgress";

const UNUSABLE_PICTURE_CODES: ErrorCode[] = [
  "image_unreadable",
  "image_unsupported",
  "image_too_large",
  "request_too_large",
];

/** Everything before the first translated block: progress, the language question, or the reason for having none. */
export function ScanPreview({ job, imageUri, scan, error }: ScanJobState & { job: ScanJob }): ReactNode {
  const { t } = useTranslation();

  if (UNUSABLE_PICTURE_CODES.includes(getErrorCode(error))) {
    return (
      <UnusablePicture icon={ImageBrokenIcon} title={t("common.errorTitle")} description={getErrorMessage(error)} />
    );
  }
  if (error) return <ErrorState error={error} onRetry={() => job.runScan()} />;
  if (scan?.status === "no_text") {
    return (
      <UnusablePicture icon={ScanIcon} title={t("photo.noText")} description={scan.isDark ? t("photo.tooDark") : ""} />
    );
  }
  return (
    <>
      <SegmentedControlSkeleton />
      <PhotoFrame imageUri={imageUri}>
        {imageUri ? <Image source={{ uri: imageUri }} resizeMode="contain" style={StyleSheet.absoluteFill} /> : null}
      </PhotoFrame>
      <View style={styles.status}>
        {scan?.status === "language_uncertain" ? (
          <ScanLanguageButton job={job} scan={scan} />
        ) : (
          <ScanProgress scan={scan} />
        )}
      </View>
    </>
  );
}

/** Reserves the space of the result's tabs, so that the photo does not move when they appear. */
function SegmentedControlSkeleton(): ReactNode {
  return <View style={[styles.tabs, { backgroundColor: useColors().control }]} />;
}

function UnusablePicture(props: { icon: IconComponent; title: string; description: string }): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(props.title);
  useAnnouncement(props.description);

  return (
    <EmptyState tone="warning" {...props}>
      <Button label={t("photo.newPhoto")} icon={CameraIcon} onPress={navigateBack} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  tabs: { height: 54, marginHorizontal: spacing.lg, marginBottom: spacing.md, borderRadius: radius.full },
  status: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
