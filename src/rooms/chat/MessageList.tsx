import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list";
import { useMutation } from "@tanstack/react-query";
import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type NativeScrollEvent, StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { formatDay } from "../../i18n/dates";
import { Button } from "../../ui/Button";
import { IconButton } from "../../ui/IconButton";
import { FLOATING_SHADOW, spacing, TRANSITION_DURATION_MS } from "../../ui/theme";
import { showErrorToast } from "../../ui/toast";
import { LabeledDivider } from "../LabeledDivider";
import { loadOlderPage } from "../sync/timelineCache";
import type { ChatRow } from "./chatRows";
import { IncomingMessage } from "./IncomingMessage";
import { OutgoingMessage } from "./OutgoingMessage";

type Props = { roomId: string; rows: ChatRow[]; hasOlderMessages: boolean };

/** Within this share of its height from the end, the list follows new messages. Beyond it, it offers the jump. */
const FOLLOW_THRESHOLD_RATIO = 0.25;
const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: FOLLOW_THRESHOLD_RATIO,
  // During an animated scroll the list is not at its end, so it would stop following a burst of messages.
  animateAutoScrollToBottom: false,
};

const renderRow: ListRenderItem<ChatRow> = ({ item: row }) => {
  const content = (
    <View style={styles.row}>
      <RowContent row={row} />
    </View>
  );
  if (!row.isNew) return content;
  return (
    <Animated.View key={row.key} entering={FadeIn.duration(TRANSITION_DURATION_MS)}>
      {content}
    </Animated.View>
  );
};

/** Opens at the first unread message, or else at the newest. */
export function MessageList({ roomId, rows, hasOlderMessages }: Props): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const heightRef = useRef(0);
  const [unreadRowIndex] = useState(() => rows.findIndex((row) => row.type === "unread"));
  const [isAtEnd, setIsAtEnd] = useState(true);
  const olderPage = useMutation({ mutationFn: loadOlderPage });
  const lastRow = rows.at(-1);
  const lastQueuedKey = lastRow?.type === "outgoing" && lastRow.delivery.status === "pending" ? lastRow.key : null;

  useEffect(() => {
    if (lastQueuedKey) listRef.current?.scrollToEnd({ animated: false });
  }, [lastQueuedKey]);

  function handleScroll({ contentOffset, layoutMeasurement }: NativeScrollEvent): void {
    // The event's `contentSize` includes the space above a short list, which lags behind a resize.
    const contentHeight = listRef.current?.getChildContainerDimensions().height ?? 0;
    const distanceToEnd = contentHeight - layoutMeasurement.height - contentOffset.y;
    setIsAtEnd(distanceToEnd <= layoutMeasurement.height * FOLLOW_THRESHOLD_RATIO);
  }

  // Keeps the newest message in view when the keyboard opens or the composer grows.
  function handleResize(height: number): void {
    if (isAtEnd && height < heightRef.current) listRef.current?.scrollToEnd({ animated: false });
    heightRef.current = height;
  }

  function handleStartReached(): void {
    if (hasOlderMessages && !olderPage.isPending) olderPage.mutate(roomId);
  }

  const loadOlderButton = (
    <Button
      label={t("rooms.chat.loadEarlier")}
      tone="primarySoft"
      variant="text"
      isWorking={olderPage.isPending}
      onPress={() => olderPage.mutate(roomId, { onError: showErrorToast })}
    />
  );

  return (
    <View onLayout={(event) => handleResize(event.nativeEvent.layout.height)} style={styles.container}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        initialScrollIndex={unreadRowIndex < 0 ? undefined : unreadRowIndex}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        ListHeaderComponent={hasOlderMessages ? loadOlderButton : null}
        onStartReached={handleStartReached}
        onScroll={(event) => handleScroll(event.nativeEvent)}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      {!isAtEnd && (
        <IconButton
          label={t("rooms.chat.jumpToNewest")}
          icon={CaretDownIcon}
          iconWeight="bold"
          onPress={() => listRef.current?.scrollToEnd({ animated: false })}
          style={styles.jumpButton}
        />
      )}
    </View>
  );
}

function RowContent({ row }: { row: ChatRow }): ReactNode {
  const { t } = useTranslation();

  switch (row.type) {
    case "day":
      return <LabeledDivider role="heading">{formatDay(row.date)}</LabeledDivider>;
    case "unread":
      return (
        <LabeledDivider role="heading" color="primaryText">
          {t("rooms.chat.new")}
        </LabeledDivider>
      );
    case "incoming":
      return <IncomingMessage row={row} />;
    case "outgoing":
      return <OutgoingMessage row={row} />;
  }
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  row: { paddingHorizontal: spacing.lg },
  jumpButton: { position: "absolute", right: spacing.lg, bottom: spacing.sm, boxShadow: FLOATING_SHADOW },
});
