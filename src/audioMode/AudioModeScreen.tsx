import { useKeepAwake } from "expo-keep-awake";
import { useFocusEffect, useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { EarIcon } from "phosphor-react-native/src/icons/Ear";
import { type ReactNode, useCallback, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useScreenReader } from "../audio/screenReader";
import { useWorkingNotice } from "../audio/useWorkingNotice";
import { useInterfaceLanguage } from "../i18n/i18n";
import { getServices } from "../services/services";
import { Icon } from "../ui/Icon";
import { Pressable } from "../ui/Pressable";
import { Text } from "../ui/Text";
import { spacing, tones } from "../ui/theme";
import { useIsNarrowLayout } from "../ui/useIsNarrowLayout";
import { useColors, useColorScheme } from "../ui/useTheme";
import type { StepState } from "./dialogue/dialogue";
import { MagicTapArea } from "./MagicTapArea";
import { getCommandNames } from "./matching/vocabulary";
import { StateGraphic } from "./StateGraphic";
import { useAudioMode } from "./useAudioMode";

const PLAIN_TONE = { background: "background", foreground: "text" } as const;
const STATE_TONES = {
  idle: PLAIN_TONE,
  waiting: PLAIN_TONE,
  working: PLAIN_TONE,
  listening: tones.primary,
  speaking: tones.secondary,
};
/** Keeps the screen from scrolling during speech, because a tap that drifts would then scroll instead of interrupting. */
const MAX_SPOKEN_CAPTION_LINES = 6;

/** One button whose name never changes, so that a screen reader does not talk over the dialogue. */
export function AudioModeScreen(): ReactNode {
  const { t } = useTranslation();
  const commandNames = getCommandNames(useInterfaceLanguage());
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isNarrowLayout = useIsNarrowLayout();
  const isFocused = useIsFocused();
  const isScreenReaderEnabled = useScreenReader((screenReader) => screenReader.isEnabled);
  const buttonRef = useRef<View>(null);
  const { view, level, cameraProps, handleTap, handleEscape, exitAudioMode } = useAudioMode();
  const { state } = view;
  const { background, foreground } = STATE_TONES[state];

  useFocusEffect(
    useCallback(() => {
      if (isScreenReaderEnabled && buttonRef.current) getServices().screenReader.focusView(buttonRef.current);
    }, [isScreenReaderEnabled]),
  );

  return (
    <MagicTapArea onPerformMagicTap={handleTap}>
      <ScrollView
        alwaysBounceVertical={false}
        style={{ backgroundColor: colors[background] }}
        contentContainerStyle={styles.content}
      >
        {isFocused && state !== "idle" && <ActiveStateEffects state={state} />}
        <Pressable
          ref={buttonRef}
          aria-label={t("profileSetup.audioMode")}
          accessibilityActions={[{ name: "exit", label: t("audioMode.menu.exit") }]}
          onAccessibilityAction={exitAudioMode}
          onAccessibilityEscape={handleEscape}
          // Otherwise VoiceOver taps the centre of the button, which a long caption moves off the screen.
          onAccessibilityTap={handleTap}
          onPress={handleTap}
          style={[styles.button, { paddingTop: insets.top + spacing.xxl, paddingBottom: insets.bottom + spacing.xxl }]}
        >
          <View aria-hidden style={styles.header}>
            <Icon icon={EarIcon} color={foreground} />
            <Text weight="semibold" color={foreground}>
              {t("profileSetup.audioMode")}
            </Text>
          </View>
          <View aria-hidden style={styles.body}>
            <StateGraphic state={state} level={level} cameraProps={cameraProps} />
            <Text variant="display" color={foreground} style={[styles.text, !isNarrowLayout && styles.largeTitle]}>
              {view.title ?? t(`audioMode.states.${state}.title`)}
            </Text>
            <Text
              variant={isNarrowLayout ? "heading" : "translation"}
              weight="semibold"
              color={foreground}
              language={view.captionLanguage}
              numberOfLines={state === "speaking" ? MAX_SPOKEN_CAPTION_LINES : undefined}
              style={styles.text}
            >
              {view.caption ?? t(`audioMode.states.${state}.caption`)}
            </Text>
          </View>
          <Text aria-hidden weight="semibold" color={foreground} style={styles.text}>
            {view.hint ?? t(`audioMode.states.${state}.hint`, commandNames)}
          </Text>
        </Pressable>
      </ScrollView>
    </MagicTapArea>
  );
}

function ActiveStateEffects({ state }: { state: StepState }): ReactNode {
  // A spoken dialogue has no touches, so the screen would lock in the middle of a long letter.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useWorkingNotice(state === "working");
  const colorScheme = useColorScheme();

  // The accent colours are light in the dark theme and dark in the light one.
  return STATE_TONES[state] !== PLAIN_TONE && <StatusBar style={colorScheme} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  button: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.xl },
  header: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: spacing.sm },
  body: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.lg },
  text: { alignSelf: "stretch", textAlign: "center" },
  largeTitle: { fontSize: 42, lineHeight: 58 },
});
