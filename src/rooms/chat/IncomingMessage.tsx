import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useProfile } from "../../api/account";
import { formatTime } from "../../i18n/dates";
import { IdiomNote } from "../../translation/IdiomNote";
import { Avatar } from "../../ui/Avatar";
import { getCardSurface } from "../../ui/Card";
import { Pressable } from "../../ui/Pressable";
import { Text } from "../../ui/Text";
import { radius, spacing } from "../../ui/theme";
import { createThemedStyles } from "../../ui/useTheme";
import { formatWithSender, getMessageContent } from "../messageContent";
import type { IncomingRow } from "./chatRows";
import { DETAIL_SEPARATOR, formatDetails } from "./formatDetails";
import { MessageContainer, SpeakButton, useSpeakAction } from "./messageParts";
import { type TranslationControl, useTranslationControl } from "./useTranslationControl";

const AVATAR_SIZE = 40;

export function IncomingMessage({ row: { message, isFirstInGroup } }: { row: IncomingRow }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const reader = useProfile();
  const content = getMessageContent(message, reader);
  const speakAction = useSpeakAction(content);
  const control = useTranslationControl(message, reader.homeLanguage);
  const originalText = control?.isOriginalShown ? message.text : null;
  const details = [t(`languages.${message.sourceLang}`), formatTime(message.sentAt)];

  return (
    <MessageContainer
      content={content}
      labelParts={[formatWithSender(message, reader), content.idiomNote, originalText, control?.status, ...details]}
      actions={control?.action ? [speakAction, control.action] : [speakAction]}
      style={[styles.message, isFirstInGroup && styles.firstInGroup]}
    >
      <View style={styles.avatar}>
        {isFirstInGroup && <Avatar name={message.senderName ?? ""} size={AVATAR_SIZE} />}
      </View>
      <View style={styles.body}>
        {isFirstInGroup && (
          <Text variant="small" color="textSecondary">
            <Text variant="small" weight="bold" color="textSecondary">
              {message.senderName}
            </Text>
            {DETAIL_SEPARATOR + formatDetails(details)}
          </Text>
        )}
        <View style={styles.bubbleLine}>
          <View style={styles.bubble}>
            <View style={[styles.texts, control && styles.textsAboveFooter]}>
              <Text language={content.language}>{content.text}</Text>
              {originalText ? (
                <Text variant="small" color="textSecondary" language={message.sourceLang}>
                  {originalText}
                </Text>
              ) : null}
              <IdiomNote note={content.idiomNote} language={content.language} />
            </View>
            {control && (
              <View style={styles.footer}>
                <TranslationStatus control={control} />
                <SpeakButton action={speakAction} />
              </View>
            )}
          </View>
          {!control && <SpeakButton action={speakAction} />}
        </View>
      </View>
    </MessageContainer>
  );
}

function TranslationStatus({ control: { status, action } }: { control: TranslationControl }): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.status}>
      {status ? (
        <Text variant="small" color="textSecondary" style={styles.statusText}>
          {status}
        </Text>
      ) : null}
      {action && (
        <Pressable onPress={action.onPress} style={styles.action}>
          <Text variant="small" weight="semibold" color="primaryText">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  message: { flexDirection: "row", gap: spacing.sm, paddingBottom: spacing.xs },
  firstInGroup: { paddingTop: spacing.sm },
  avatar: { width: AVATAR_SIZE },
  body: { flex: 1, gap: spacing.xs },
  bubbleLine: { flexDirection: "row", alignItems: "flex-end" },
  bubble: { ...getCardSurface(colors), flexShrink: 1, borderRadius: radius.bubble },
  texts: { gap: spacing.sm, paddingHorizontal: 14, paddingVertical: 10 },
  textsAboveFooter: { paddingBottom: 0 },
  footer: { flexDirection: "row", alignItems: "flex-end", justifyContent: "space-between", paddingLeft: 14 },
  status: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignSelf: "center",
    columnGap: spacing.md,
  },
  statusText: { flexShrink: 1, paddingVertical: spacing.xs },
  action: { flexShrink: 1, justifyContent: "center" },
}));
