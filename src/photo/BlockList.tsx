import { SpeakerHighIcon } from "phosphor-react-native/src/icons/SpeakerHigh";
import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useScreenReader } from "../audio/screenReader";
import { IdiomNote } from "../translation/IdiomNote";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Pressable } from "../ui/Pressable";
import { Text } from "../ui/Text";
import { radius, spacing } from "../ui/theme";
import { createThemedStyles } from "../ui/useTheme";
import { isScanPending, type PhotoBlock, type PhotoScan } from "./scans";

const SCROLL_MARGIN = 64;

type Props = {
  scan: PhotoScan;
  highlightedIndex: number | null;
  onSpeakBlock: (blockIndex: number) => void;
  footer: ReactNode;
};

/** The Text view. It scrolls along with the highlighted block, except under a screen reader, which has its own focus. */
export function BlockList({ scan, highlightedIndex, onSpeakBlock, footer }: Props): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const rowOffsets = useRef<number[]>([]);

  useEffect(() => {
    if (highlightedIndex === null || useScreenReader.getState().isEnabled) return;
    const rowOffset = rowOffsets.current[highlightedIndex] ?? 0;
    scrollRef.current?.scrollTo({ y: Math.max(rowOffset - SCROLL_MARGIN, 0), animated: !isMotionReduced });
  }, [highlightedIndex, isMotionReduced]);

  return (
    <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
      <Card style={styles.card}>
        {scan.blocks.map((block, index) => (
          <View
            key={index}
            style={index === highlightedIndex && styles.highlightedRow}
            onLayout={({ nativeEvent }) => (rowOffsets.current[index] = nativeEvent.layout.y)}
          >
            <BlockRow scan={scan} block={block} onSpeak={() => onSpeakBlock(index)} />
          </View>
        ))}
      </Card>
      {footer}
    </ScrollView>
  );
}

function BlockRow({ scan, block, onSpeak }: { scan: PhotoScan; block: PhotoBlock; onSpeak: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const original = (
    <Text variant="small" color="textSecondary" language={scan.sourceLang ?? undefined}>
      {block.text}
    </Text>
  );

  if (block.translated === null) {
    return (
      <View style={styles.row}>
        {isScanPending(scan) && <View style={styles.skeletonLine} />}
        {original}
      </View>
    );
  }
  return (
    <Pressable
      aria-label={[block.translated, block.idiomNote].filter(Boolean).join("\n")}
      accessibilityLanguage={scan.targetLang}
      accessibilityHint={t("speech.readAloud")}
      onPress={onSpeak}
      style={styles.row}
    >
      <View style={styles.columns}>
        <View style={styles.texts}>
          <Text variant="heading" weight={block.lineCount > 1 ? "regular" : "bold"} language={scan.targetLang}>
            {block.translated}
          </Text>
          {block.text !== block.translated && original}
        </View>
        <Icon icon={SpeakerHighIcon} color="primaryText" />
      </View>
      <IdiomNote note={block.idiomNote} language={scan.targetLang} />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  card: { gap: 0, padding: spacing.sm },
  highlightedRow: { borderRadius: radius.field, backgroundColor: colors.primaryContainer },
  row: { justifyContent: "center", gap: spacing.sm, padding: spacing.sm },
  columns: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingRight: spacing.xs },
  texts: { flex: 1 },
  skeletonLine: {
    width: "60%",
    height: 14,
    marginTop: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.divider,
  },
}));
