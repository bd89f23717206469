import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { isTransientError } from "../../api/errors";
import { formatElapsedTime } from "../../i18n/dates";
import { getErrorMessage } from "../../i18n/i18n";
import { MicrophoneDeniedCard } from "../../translation/MicrophoneDeniedCard";
import { Button } from "../../ui/Button";
import { ErrorMessage } from "../../ui/ErrorMessage";
import { IconButton } from "../../ui/IconButton";
import { Text } from "../../ui/Text";
import { MIN_TARGET_SIZE, spacing } from "../../ui/theme";
import { useColors } from "../../ui/useTheme";
import { Waveform } from "../../ui/Waveform";
import type { Dictation } from "./useDictation";

export function DictationStatus({ dictation: { state, recording } }: { dictation: Dictation }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();

  switch (state.status) {
    case "idle":
      return null;
    case "denied":
      return <MicrophoneDeniedCard />;
    case "recording":
      return (
        <View style={styles.progress}>
          <Waveform level={recording.level} color="primaryText" height={32} barWidth={3} />
          <Text weight="semibold" color="primaryText" style={styles.label}>
            {t("talk.listening", { time: formatElapsedTime(recording.elapsedSeconds * 1000) })}
          </Text>
          <IconButton label={t("common.cancel")} icon={XIcon} iconWeight="bold" onPress={recording.cancelRecording} />
        </View>
      );
    case "working":
      return (
        <View style={styles.progress}>
          <ActivityIndicator aria-hidden color={colors.primaryText} />
          <Text weight="semibold" color="primaryText" style={styles.label}>
            {t("common.working")}
          </Text>
        </View>
      );
    case "failed":
      return (
        <>
          <ErrorMessage message={getErrorMessage(state.error)} />
          {isTransientError(state.error) && (
            <Button label={t("common.retry")} tone="neutral" onPress={state.retryTranscription} />
          )}
        </>
      );
  }
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: MIN_TARGET_SIZE,
    paddingLeft: 20,
    paddingRight: 7,
  },
  label: { flex: 1, fontVariant: ["tabular-nums"] },
});
