import { ArrowsOutIcon } from "phosphor-react-native/src/icons/ArrowsOut";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { SpeakerHighIcon } from "phosphor-react-native/src/icons/SpeakerHigh";
import { StopIcon } from "phosphor-react-native/src/icons/Stop";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import type { Utterance } from "../api/types";
import { IdiomNote } from "../translation/IdiomNote";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { IconButton } from "../ui/IconButton";
import { Pressable } from "../ui/Pressable";
import { SectionLabel } from "../ui/SectionLabel";
import { Text } from "../ui/Text";
import { copyText, shareText } from "../ui/textSharing";
import { spacing, TRANSITION_DURATION_MS } from "../ui/theme";

type Props = {
  utterance: Utterance;
  isDetected: boolean;
  isSpeaking: boolean;
  onReplay: () => void;
  onStop: () => void;
  onEdit: () => void;
  onExpand: () => void;
};

export function VoiceResult({
  utterance,
  isDetected,
  isSpeaking,
  onReplay,
  onStop,
  onEdit,
  onExpand,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { sourceText, sourceLang, translatedText, targetLang, idiomNote } = utterance;
  const sourceName = t(`languages.${sourceLang}`);

  return (
    <Animated.View entering={FadeIn.duration(TRANSITION_DURATION_MS)} style={styles.result}>
      <Pressable accessibilityHint={t("voice.editHint")} accessibilityLanguage={sourceLang} onPress={onEdit}>
        <Card>
          <SectionLabel>{isDetected ? t("voice.detected", { language: sourceName }) : sourceName}</SectionLabel>
          <Text variant="heading" weight="regular" language={sourceLang}>
            {sourceText}
          </Text>
        </Card>
      </Pressable>
      <Card>
        <SectionLabel color="primaryText">{t(`languages.${targetLang}`)}</SectionLabel>
        <Text variant="translation" language={targetLang} selectable>
          {translatedText}
        </Text>
        <IdiomNote note={idiomNote} language={targetLang} />
        <View style={styles.actions}>
          <Button
            label={t(isSpeaking ? "speech.stop" : "speech.replay")}
            icon={isSpeaking ? StopIcon : SpeakerHighIcon}
            tone="primarySoft"
            variant="compact"
            onPress={isSpeaking ? onStop : onReplay}
          />
          <View style={styles.iconActions}>
            <IconButton
              label={t("common.copy")}
              icon={CopyIcon}
              iconWeight="bold"
              onPress={() => copyText(translatedText)}
            />
            <IconButton
              label={t("common.share")}
              icon={ExportIcon}
              iconWeight="bold"
              onPress={() => shareText(translatedText)}
            />
            <IconButton label={t("voice.fullScreen")} icon={ArrowsOutIcon} iconWeight="bold" onPress={onExpand} />
          </View>
        </View>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  result: { gap: spacing.md },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
  iconActions: { flexDirection: "row", gap: spacing.sm },
});
