import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { createContext, type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, StyleSheet, View } from "react-native";
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { getServices } from "../services/services";
import { IconButton } from "./IconButton";
import { ModalLayer } from "./ModalLayer";
import { Text } from "./Text";
import { radius, spacing } from "./theme";
import { useIsNarrowLayout } from "./useIsNarrowLayout";
import { createThemedStyles } from "./useTheme";

/** The state of the surrounding sheet, or null outside one. */
export const SheetStateContext = createContext<"opening" | "open" | null>(null);

type Props = {
  title: string;
  /** Shown above the title. */
  badge?: ReactNode;
  /** Shown after the title, such as a count. */
  detail?: string;
  /** Pass false when the content handles vertical drags itself. */
  isContentDraggable?: boolean;
  /** Called when the user has dismissed the sheet. The parent then stops rendering it. */
  onClose: () => void;
  children: ReactNode;
};

/**
 * A bottom sheet that is open while it is rendered. Its children render in a portal, one render behind their parent
 * and outside the navigation context, so a text field keeps its state in a component inside the sheet.
 */
export function Sheet({ title, badge, detail, isContentDraggable = true, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isNarrowLayout = useIsNarrowLayout();
  const sheetRef = useRef<BottomSheet>(null);
  const titleRef = useRef<View>(null);
  const [hasOpened, setHasOpened] = useState(false);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1]) }));

  function dismissSheet(): void {
    Keyboard.dismiss();
    sheetRef.current?.forceClose();
  }

  function handleSnap(snapIndex: number): void {
    if (snapIndex < 0 || hasOpened) return;
    setHasOpened(true);
    if (titleRef.current) getServices().screenReader.focusView(titleRef.current);
  }

  return (
    <ModalLayer label={title} onDismiss={dismissSheet}>
      <Pressable aria-hidden tabIndex={-1} onPress={dismissSheet} style={StyleSheet.absoluteFill}>
        <Animated.View style={[styles.backdrop, backdropStyle]} />
      </Pressable>
      <BottomSheet
        ref={sheetRef}
        animatedIndex={animatedIndex}
        enablePanDownToClose
        enableContentPanningGesture={isContentDraggable}
        keyboardBlurBehavior="restore"
        topInset={insets.top + spacing.lg}
        // The defaults expose the sheet, its handle and its background as "adjustable" elements with English labels.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={SheetHandle}
        backgroundComponent={null}
        style={styles.sheet}
        onChange={handleSnap}
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
            {badge}
            <View style={styles.header}>
              <View style={styles.titles}>
                <View ref={titleRef} accessible role="heading" style={styles.title}>
                  <Text variant={isNarrowLayout ? "heading" : "title"}>{title}</Text>
                </View>
                {detail ? <Text color="textSecondary">{detail}</Text> : null}
              </View>
              {!badge && <IconButton label={t("common.close")} icon={XIcon} iconWeight="bold" onPress={dismissSheet} />}
            </View>
            <SheetStateContext value={hasOpened ? "open" : "opening"}>{children}</SheetStateContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </ModalLayer>
  );
}

function SheetHandle(): ReactNode {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: "rgba(0, 0, 0, 0.66)" },
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.divider}`,
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 5,
    marginVertical: 10,
    borderRadius: radius.full,
    backgroundColor: colors.outline,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flexShrink: 1 },
  titles: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
}));
