import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { LangCode } from "../api/types";
import type { Recording } from "../audio/useRecording";
import { formatElapsedTime } from "../i18n/dates";
import { getTranslator } from "../i18n/i18n";
import { Button } from "../ui/Button";
import { Text } from "../ui/Text";
import { type ColorName, spacing } from "../ui/theme";
import { useIsNarrowLayout } from "../ui/useIsNarrowLayout";
import { Waveform } from "../ui/Waveform";

type Props = { recording: Recording; language: LangCode; color: ColorName };

export function RecordingStatus({ recording, language, color }: Props): ReactNode {
  const t = getTranslator(language);
  const isNarrowLayout = useIsNarrowLayout();

  return (
    <View style={styles.status}>
      <Waveform level={recording.level} color={color} height={isNarrowLayout ? 44 : 84} />
      <Text variant="heading" color={color} language={language} style={styles.label}>
        {t("talk.listening", { time: formatElapsedTime(recording.elapsedSeconds * 1000) })}
      </Text>
      <Button
        label={t("common.cancel")}
        language={language}
        tone="neutral"
        variant="text"
        onPress={recording.cancelRecording}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.sm },
  label: { textAlign: "center", fontVariant: ["tabular-nums"] },
});
