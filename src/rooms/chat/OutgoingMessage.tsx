import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatTime } from "../../i18n/dates";
import { i18n } from "../../i18n/i18n";
import { Button } from "../../ui/Button";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { radius, spacing } from "../../ui/theme";
import { createThemedStyles } from "../../ui/useTheme";
import { discardEntry, retryEntry } from "../sync/outbox";
import type { Delivery, OutgoingRow } from "./chatRows";
import { type MessageAction, MessageContainer, SpeakButton, useSpeakAction } from "./messageParts";

export function OutgoingMessage({ row: { text, language, delivery, isLastInGroup } }: { row: OutgoingRow }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const speakAction = useSpeakAction({ text, language });
  const deliveryActions = getDeliveryActions(delivery);
  const status = t(`rooms.chat.${delivery.status}`);
  const time = delivery.status === "sent" ? formatTime(delivery.sentAt) : null;
  const hasFailed = delivery.status === "failed";

  return (
    <MessageContainer
      content={{ text, language }}
      labelParts={[t("rooms.ownMessage", { text }), status, time]}
      actions={[...deliveryActions, speakAction]}
      style={styles.message}
    >
      <View style={styles.bubbleLine}>
        <SpeakButton action={speakAction} />
        <View style={styles.bubble}>
          <Text color="onPrimary" language={language}>
            {text}
          </Text>
        </View>
      </View>
      {hasFailed && (
        <View style={styles.status}>
          <Text variant="small" weight="bold" color="error" style={styles.failure}>
            {status}
          </Text>
          {deliveryActions.map(({ name, label, onPress }) => (
            <Button
              key={name}
              label={label}
              tone="neutral"
              variant={name === "retry" ? "compact" : "text"}
              onPress={onPress}
            />
          ))}
        </View>
      )}
      {!hasFailed && isLastInGroup && (
        <View style={styles.status}>
          <Text variant="small" color="textSecondary">
            {time ?? status}
          </Text>
          <Icon icon={time ? CheckIcon : ClockIcon} weight="bold" color="textSecondary" size={16} />
        </View>
      )}
    </MessageContainer>
  );
}

function getDeliveryActions(delivery: Delivery): MessageAction[] {
  if (delivery.status !== "failed") return [];
  return [
    { name: "retry", label: i18n.t("common.retry"), onPress: () => retryEntry(delivery) },
    { name: "discard", label: i18n.t("rooms.chat.discard"), onPress: () => discardEntry(delivery) },
  ];
}

const useStyles = createThemedStyles((colors) => ({
  message: { gap: spacing.xs, paddingTop: spacing.xs },
  bubbleLine: { flexDirection: "row", alignItems: "flex-end", justifyContent: "flex-end" },
  bubble: {
    flexShrink: 1,
    marginVertical: 2,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.bubble,
    backgroundColor: colors.primary,
  },
  status: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.xs,
    paddingBottom: spacing.xs,
  },
  failure: { paddingRight: spacing.sm },
}));
