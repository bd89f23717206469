import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { ArrowDownIcon } from "phosphor-react-native/src/icons/ArrowDown";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type NativeScrollEvent, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { IconButton } from "../ui/IconButton";
import { Pressable } from "../ui/Pressable";
import { SectionLabel } from "../ui/SectionLabel";
import { Text } from "../ui/Text";
import { FLOATING_SHADOW, MAX_TOOLBAR_FONT_SCALE, spacing } from "../ui/theme";
import type { ListenChunk } from "./api";
import { isLiveStatus, useListenSession } from "./listenStore";
import { TranscriptLine } from "./TranscriptLine";
import { TranscriptPlaceholder } from "./TranscriptPlaceholder";

const END_TOLERANCE_DP = 32;

/** Follows the newest line until the user scrolls up, and again once they return to the end. */
export function LiveTranscript({ hasOriginal }: { hasOriginal: boolean }): ReactNode {
  const { t } = useTranslation();
  const lines = useListenSession((state) => state.lines);
  const isLive = useListenSession((state) => isLiveStatus(state.status));
  const isMotionReduced = useReducedMotion();
  const [isOriginalShown, setIsOriginalShown] = useState(false);
  const [isFollowing, setIsFollowing] = useState(true);
  const listRef = useRef<FlashListRef<ListenChunk>>(null);
  const previousScrollRef = useRef({ offset: 0, endOffset: 0 });

  function scrollToNewest(): void {
    if (lines.length > 0) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: !isMotionReduced });
  }

  function handleScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const offset = contentOffset.y;
    const endOffset = contentSize.height - layoutMeasurement.height;
    const previousScroll = previousScrollRef.current;
    previousScrollRef.current = { offset, endOffset };

    // A change of layout can also lower the offset, and then it moves the end too.
    const hasUserScrolledUp = offset < previousScroll.offset && endOffset === previousScroll.endOffset;
    if (offset >= endOffset - END_TOLERANCE_DP) setIsFollowing(true);
    else if (hasUserScrolledUp) setIsFollowing(false);
  }

  function resumeFollowing(): void {
    setIsFollowing(true);
    scrollToNewest();
  }

  return (
    <View style={styles.transcript}>
      <View style={styles.header}>
        <SectionLabel role="heading" maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE} style={styles.headerItem}>
          {t(isLive ? "listen.liveTranscript" : "conversation.transcript")}
        </SectionLabel>
        {hasOriginal && lines.length > 0 && (
          <Pressable style={styles.headerItem} onPress={() => setIsOriginalShown(!isOriginalShown)}>
            <Text
              variant="small"
              weight="bold"
              color="primaryText"
              maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
              style={styles.toggleLabel}
            >
              {t(isOriginalShown ? "listen.hideOriginal" : "listen.showOriginal")}
            </Text>
          </Pressable>
        )}
      </View>
      <View style={styles.transcript} onLayout={() => isFollowing && scrollToNewest()}>
        <FlashList
          ref={listRef}
          data={lines}
          keyExtractor={(chunk) => String(chunk.number)}
          renderItem={({ item }) => {
            const liveEmphasis = item === lines.at(-1) ? "strong" : "muted";
            return (
              <TranscriptLine
                chunk={item}
                lastOffsetMs={lines.at(-1)?.offsetMs}
                isOriginalShown={isOriginalShown}
                emphasis={isLive ? liveEmphasis : "normal"}
              />
            );
          }}
          ListEmptyComponent={TranscriptPlaceholder}
          contentContainerStyle={styles.lines}
          // Its scroll corrections would look like the user scrolling up.
          maintainVisibleContentPosition={{ disabled: true }}
          onContentSizeChange={() => isFollowing && scrollToNewest()}
          onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
        />
      </View>
      {!isFollowing && (
        <IconButton
          label={t("listen.goToNewest")}
          icon={ArrowDownIcon}
          iconWeight="bold"
          tone="primarySoft"
          style={styles.newestButton}
          onPress={resumeFollowing}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  transcript: { flex: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
  },
  headerItem: { flexShrink: 1, justifyContent: "center" },
  toggleLabel: { textAlign: "right" },
  lines: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  newestButton: { position: "absolute", right: spacing.lg, bottom: spacing.sm, boxShadow: FLOATING_SHADOW },
});
