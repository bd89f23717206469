import { SpeakerHighIcon } from "phosphor-react-native/src/icons/SpeakerHigh";
import type { ReactNode } from "react";
import { type LayoutChangeEvent, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import type { Utterance } from "../api/types";
import { getTranslator } from "../i18n/i18n";
import { IdiomNote } from "../translation/IdiomNote";
import type { Speaker } from "../translation/languagePairs";
import { Icon } from "../ui/Icon";
import { Pressable } from "../ui/Pressable";
import { SectionLabel } from "../ui/SectionLabel";
import { Text } from "../ui/Text";
import { spacing, type TextVariant, TRANSITION_DURATION_MS } from "../ui/theme";
import { createThemedStyles } from "../ui/useTheme";
import type { Conversation } from "./useConversation";

type Props = { speaker: Speaker; conversation: Conversation };
type TranscriptProps = Props & { onLatestEntryLayout: (event: LayoutChangeEvent) => void };

/** The conversation as `speaker` reads it: their own language large, the other language beneath. */
export function SpeakerTranscript({ speaker, conversation, onLatestEntryLayout }: TranscriptProps): ReactNode {
  return conversation.utterances.map((utterance) => (
    <Animated.View
      key={utterance.id}
      entering={FadeIn.duration(TRANSITION_DURATION_MS)}
      onLayout={utterance === conversation.utterances.at(-1) ? onLatestEntryLayout : undefined}
    >
      <TranscriptEntry speaker={speaker} conversation={conversation} utterance={utterance} />
    </Animated.View>
  ));
}

function TranscriptEntry({ speaker, conversation, utterance }: Props & { utterance: Utterance }): ReactNode {
  const styles = useStyles();
  const language = conversation.languages[speaker];
  const t = getTranslator(language);
  const isOwn = utterance.speaker === speaker;
  const isLatest = utterance === conversation.utterances.at(-1);
  const original = { text: utterance.sourceText, language: utterance.sourceLang };
  const translation = { text: utterance.translatedText, language: utterance.targetLang };
  const [primary, secondary] = isOwn ? [original, translation] : [translation, original];

  function getPrimaryVariant(): TextVariant {
    if (!isLatest) return "body";
    return conversation.hasSpeechFailed && !isOwn ? "display" : "translation";
  }

  return (
    <Pressable
      aria-label={isOwn ? primary.text : [primary.text, utterance.idiomNote].join(" ").trim()}
      accessibilityHint={t("speech.replay")}
      accessibilityLanguage={primary.language}
      onPress={() => conversation.speakUtterance(utterance)}
      style={[styles.entry, !isLatest && styles.earlierEntry]}
    >
      {isOwn && isLatest && <SectionLabel language={language}>{t("conversation.youSaid")}</SectionLabel>}
      <Text
        variant={getPrimaryVariant()}
        weight="semibold"
        color={isLatest ? "text" : "textSecondary"}
        language={primary.language}
      >
        {primary.text}
      </Text>
      <View style={styles.secondaryRow}>
        {isLatest && <Icon icon={SpeakerHighIcon} color="textSecondary" size={20} />}
        <Text
          variant={isLatest ? "body" : "small"}
          color="textSecondary"
          language={secondary.language}
          style={styles.secondaryText}
        >
          {secondary.text}
        </Text>
      </View>
      {!isOwn && <IdiomNote note={utterance.idiomNote} language={utterance.targetLang} />}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  entry: { gap: 6 },
  earlierEntry: { gap: 2, paddingBottom: spacing.md, borderBottomWidth: 1, borderBottomColor: `${colors.outline}55` },
  secondaryRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  secondaryText: { flex: 1 },
}));
