import { ArrowClockwiseIcon } from "phosphor-react-native/src/icons/ArrowClockwise";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { getErrorCode, isTransientError } from "../api/errors";
import type { LangCode } from "../api/types";
import { getErrorMessage, getTranslator } from "../i18n/i18n";
import { Button } from "../ui/Button";
import { ErrorMessage } from "../ui/ErrorMessage";
import { Text } from "../ui/Text";
import { type ColorName, spacing } from "../ui/theme";
import { useColors } from "../ui/useTheme";
import type { Turn } from "./useTurn";

type Props = { turn: Turn; language: LangCode; color: ColorName };

/** Shows "Working" for a pending turn, and the cause and Retry for a failed one. */
export function TurnStatus({ turn: { state, submitTurn }, language, color }: Props): ReactNode {
  const t = getTranslator(language);
  const colors = useColors();

  switch (state.status) {
    case "idle":
      return null;
    case "working":
      return (
        <View style={styles.working}>
          <ActivityIndicator aria-hidden size="large" color={colors[color]} />
          <Text variant="heading" color={color} language={language}>
            {t("common.working")}
          </Text>
        </View>
      );
    case "failed":
      return (
        <View style={styles.failure}>
          <ErrorMessage message={getErrorMessage(state.error, t)} language={language} />
          {canRetry(state.error) && (
            <Button
              label={t("common.retry")}
              language={language}
              icon={ArrowClockwiseIcon}
              iconWeight="bold"
              onPress={() => submitTurn(state.request)}
            />
          )}
        </View>
      );
  }
}

function canRetry(error: Error): boolean {
  return isTransientError(error) || getErrorCode(error) === "translation_failed";
}

const styles = StyleSheet.create({
  working: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.md },
  failure: { gap: spacing.md },
});
