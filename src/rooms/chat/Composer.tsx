import { PaperPlaneRightIcon } from "phosphor-react-native/src/icons/PaperPlaneRight";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { countCharacters, MAX_TEXT_LENGTH } from "../../api/limits";
import { useInterfaceLanguage } from "../../i18n/i18n";
import { TalkButton } from "../../translation/TalkButton";
import { ActionBar } from "../../ui/ActionBar";
import { ErrorMessage } from "../../ui/ErrorMessage";
import { getFontStyle } from "../../ui/fonts";
import { IconButton } from "../../ui/IconButton";
import { Text } from "../../ui/Text";
import { MIN_TARGET_SIZE, spacing, typography } from "../../ui/theme";
import { showToast } from "../../ui/toast";
import { createThemedStyles, useColors } from "../../ui/useTheme";
import { saveDraft, useDrafts } from "../sync/drafts";
import { enqueueMessage } from "../sync/outbox";
import { DictationStatus } from "./DictationStatus";
import { useDictation } from "./useDictation";

const MAX_VISIBLE_LINE_COUNT = 4;
const COUNTER_THRESHOLD_LENGTH = 1800;

/** The only subscriber to the draft, so typing re-renders nothing else. */
export function Composer({ roomId, isMember }: { roomId: string; isMember: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const draft = useDrafts((drafts) => drafts.textByRoomId[roomId] ?? "");
  const dictation = useDictation(roomId);
  const characterCount = countCharacters(draft);
  const hasText = characterCount > 0;
  const isTooLong = characterCount > MAX_TEXT_LENGTH;

  function changeDraft(text: string): void {
    saveDraft(roomId, text);
    dictation.dismissFailure();
  }

  function sendDraft(): void {
    if (!isMember) return showToast(t("errors.not_a_member"));
    enqueueMessage(roomId, draft);
    changeDraft("");
  }

  return (
    <>
      <DictationStatus dictation={dictation} />
      {isTooLong && <ErrorMessage message={t("common.invalidLength", { max: MAX_TEXT_LENGTH })} />}
      {characterCount >= COUNTER_THRESHOLD_LENGTH && (
        <Text variant="small" color={isTooLong ? "error" : "textSecondary"} style={styles.counter}>
          {characterCount}/{MAX_TEXT_LENGTH}
        </Text>
      )}
      <ActionBar style={styles.bar}>
        <DraftInput draft={draft} onChange={changeDraft} />
        <TalkButton
          label={t("rooms.chat.dictate")}
          size={MIN_TARGET_SIZE}
          tone={hasText ? "primarySoft" : "primary"}
          isRecording={dictation.recording.isRecording}
          disabled={dictation.state.status === "working"}
          onStart={dictation.startDictation}
          onStop={dictation.recording.stopRecording}
        />
        {hasText && (
          <IconButton
            label={t("rooms.chat.send")}
            icon={PaperPlaneRightIcon}
            tone="primary"
            disabled={isTooLong}
            onPress={sendDraft}
          />
        )}
      </ActionBar>
    </>
  );
}

/** An invisible copy of the draft sets the height, so the field also resizes when dictation or Send changes the text. */
function DraftInput({ draft, onChange }: { draft: string; onChange: (text: string) => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const language = useInterfaceLanguage();
  const placeholder = t("rooms.chat.writeInOwnLanguage");

  return (
    <View style={styles.field}>
      <Text aria-hidden numberOfLines={MAX_VISIBLE_LINE_COUNT} style={styles.sizingText}>
        {draft || placeholder}&nbsp;
      </Text>
      <TextInput
        aria-label={t("rooms.chat.message")}
        multiline
        value={draft}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        onChangeText={onChange}
        style={[getFontStyle(language, "regular"), styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { alignItems: "flex-end" },
  counter: { textAlign: "right" },
  field: { flex: 1, marginLeft: 14 },
  sizingText: { marginVertical: spacing.md, opacity: 0 },
  input: {
    position: "absolute",
    inset: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontSize: typography.body.fontSize,
    lineHeight: typography.body.lineHeight,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
}));
