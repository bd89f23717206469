import dayjs from "dayjs";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useProfile } from "../../api/account";
import { formatDay, formatTime } from "../../i18n/dates";
import { Avatar } from "../../ui/Avatar";
import { CountBadge } from "../../ui/CountBadge";
import { Pressable } from "../../ui/Pressable";
import { Text } from "../../ui/Text";
import { MAX_TOOLBAR_FONT_SCALE, spacing } from "../../ui/theme";
import { useIsNarrowLayout } from "../../ui/useIsNarrowLayout";
import { formatWithSender, getMessageContent } from "../messageContent";
import { getLastActivityTime } from "../sync/roomList";
import { useOutboxEntries } from "../sync/useOutboxEntries";
import type { Room } from "../types";

export function RoomRow({ room }: { room: Room }): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const lineCount = useIsNarrowLayout() ? 2 : 1;
  const { name, lastMessage, unreadCount } = room;
  const hasUnread = unreadCount > 0;
  const color = hasUnread ? "text" : "textSecondary";
  const time = formatTimeOrDay(getLastActivityTime(room));
  const preview = lastMessage ? formatWithSender(lastMessage, profile) : t("rooms.noMessages");
  const previewLanguage = lastMessage ? getMessageContent(lastMessage, profile).language : undefined;
  const sendFailure = useOutboxEntries(room.id).some((entry) => entry.status === "failed") && t("rooms.sendFailed");
  const labelParts = [name, sendFailure, hasUnread && t("rooms.newMessages", { count: unreadCount }), time, preview];

  return (
    <Pressable
      aria-label={labelParts.filter(Boolean).join(", ")}
      onPress={() => router.navigate(`/rooms/${room.id}`)}
      style={styles.row}
    >
      <Avatar name={name} kind="room" size={56} />
      <View style={styles.fill}>
        <View style={styles.line}>
          <Text weight="bold" numberOfLines={lineCount} style={styles.fill}>
            {name}
          </Text>
          <Text
            variant="small"
            weight={hasUnread ? "bold" : "regular"}
            color={color}
            maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
            style={styles.time}
          >
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="small" color={color} language={previewLanguage} numberOfLines={lineCount} style={styles.fill}>
            {preview.replace(/\s+/g, " ")}
          </Text>
          <CountBadge count={unreadCount} />
        </View>
        {sendFailure && (
          <Text variant="small" weight="bold" color="error">
            {sendFailure}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

function formatTimeOrDay(timestamp: number): string {
  return dayjs().isSame(timestamp, "day") ? formatTime(timestamp) : formatDay(timestamp);
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm, minHeight: 24 },
  fill: { flex: 1 },
  time: { maxWidth: "50%", textAlign: "right" },
});
