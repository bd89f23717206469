import { GaugeIcon } from "phosphor-react-native/src/icons/Gauge";
import { MinusIcon } from "phosphor-react-native/src/icons/Minus";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useProfile } from "../api/account";
import { MAX_SPEECH_RATE, MIN_SPEECH_RATE } from "../api/limits";
import { changeSpeechRate } from "../audio/speechRate";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";
import { MIN_TARGET_SIZE, spacing } from "../ui/theme";

export function SpeechRateRow(): ReactNode {
  const { t } = useTranslation();
  const { speechRate, homeLanguage } = useProfile();
  const rateText = `${speechRate.toLocaleString(homeLanguage)}×`;

  return (
    <View style={styles.row}>
      <View
        accessible
        role="slider"
        aria-label={t("settings.speechRate")}
        // Android takes whole numbers, so the range is in percent.
        aria-valuemin={MIN_SPEECH_RATE * 100}
        aria-valuemax={MAX_SPEECH_RATE * 100}
        aria-valuenow={Math.round(speechRate * 100)}
        aria-valuetext={rateText}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          changeSpeechRate(nativeEvent.actionName === "increment" ? "faster" : "slower")
        }
        style={styles.label}
      >
        <Icon icon={GaugeIcon} />
        <Text weight="semibold" style={styles.labelText}>
          {t("settings.speechRate")}
        </Text>
      </View>
      <View style={styles.stepper}>
        <IconButton
          label={t("settings.slower")}
          icon={MinusIcon}
          iconWeight="bold"
          disabled={speechRate <= MIN_SPEECH_RATE}
          onPress={() => changeSpeechRate("slower")}
        />
        <Text weight="bold" style={styles.rate}>
          {rateText}
        </Text>
        <IconButton
          label={t("settings.faster")}
          icon={PlusIcon}
          iconWeight="bold"
          disabled={speechRate >= MAX_SPEECH_RATE}
          onPress={() => changeSpeechRate("faster")}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  label: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: MIN_TARGET_SIZE,
  },
  labelText: { flexShrink: 1 },
  stepper: { flexDirection: "row", alignItems: "center" },
  rate: { minWidth: 56, paddingHorizontal: 6, textAlign: "center" },
});
