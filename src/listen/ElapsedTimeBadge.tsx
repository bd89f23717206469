import { PauseIcon } from "phosphor-react-native/src/icons/Pause";
import { RecordIcon } from "phosphor-react-native/src/icons/Record";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatElapsedTime } from "../i18n/dates";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { MIN_TARGET_SIZE, radius, spacing, tones } from "../ui/theme";
import { useColors } from "../ui/useTheme";
import { isLiveStatus, useListenSession } from "./listenStore";

/** Leaves room for the screen's title at the largest text size. */
const MAX_FONT_SCALE = 1.3;

export function ElapsedTimeBadge(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const status = useListenSession((state) => state.status);
  const elapsedSeconds = useListenSession((state) => state.elapsedSeconds);
  const isRecording = status === "listening";
  const { background, foreground } = tones[isRecording ? "error" : "neutral"];

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {isLiveStatus(status) && <Icon icon={isRecording ? RecordIcon : PauseIcon} color={foreground} size={18} />}
      {/* The label counts minutes, because a screen reader repeats a focused label whenever it changes. */}
      <Text
        role="timer"
        aria-label={t("listen.elapsed", { count: Math.floor(elapsedSeconds / 60) })}
        weight="bold"
        color={foreground}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.time}
      >
        {formatElapsedTime(elapsedSeconds * 1000)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
  },
  time: { fontVariant: ["tabular-nums"] },
});
