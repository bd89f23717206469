import { router } from "expo-router";
import { CameraIcon } from "phosphor-react-native/src/icons/Camera";
import { ChatsCircleIcon } from "phosphor-react-native/src/icons/ChatsCircle";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { HeadphonesIcon } from "phosphor-react-native/src/icons/Headphones";
import { MicrophoneIcon } from "phosphor-react-native/src/icons/Microphone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatDay } from "../i18n/dates";
import { IconBadge } from "../ui/IconBadge";
import { IconButton } from "../ui/IconButton";
import { Pressable } from "../ui/Pressable";
import { SectionLabel } from "../ui/SectionLabel";
import { Text } from "../ui/Text";
import { radius, spacing } from "../ui/theme";
import { useIsNarrowLayout } from "../ui/useIsNarrowLayout";
import { createThemedStyles } from "../ui/useTheme";
import type { SessionListItem } from "./groupSessionsByDay";
import { formatLanguages, formatSize, formatSpokenSize, getSessionTitle } from "./sessionLabels";

const TYPE_BADGES = {
  conversation: { icon: ChatsCircleIcon, tone: "secondarySoft" },
  voice: { icon: MicrophoneIcon, tone: "neutral" },
  photo: { icon: CameraIcon, tone: "warning" },
  listen: { icon: HeadphonesIcon, tone: "primarySoft" },
} as const;

type Props = SessionListItem & { onOpenActions: () => void };

/** One slice of a day's card. The first slice also carries the day's heading. */
export function SessionRow({ session, isFirstOfDay, isLastOfDay, onOpenActions }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrowLayout = useIsNarrowLayout();
  const title = getSessionTitle(session);
  const languages = formatLanguages(session);

  return (
    <>
      {isFirstOfDay && (
        <SectionLabel role="heading" style={styles.day}>
          {formatDay(session.startedAt)}
        </SectionLabel>
      )}
      <View style={[styles.row, isFirstOfDay && styles.firstRow, isLastOfDay && styles.lastRow]}>
        {!isFirstOfDay && <View style={styles.divider} />}
        <Pressable
          aria-label={[title, t(`home.${session.type}.title`), languages, formatSpokenSize(session)]
            .filter(Boolean)
            .join(", ")}
          onPress={() => router.navigate(`/history/${session.id}`)}
          style={styles.link}
        >
          <IconBadge {...TYPE_BADGES[session.type]} size={isNarrowLayout ? 36 : 48} />
          <View style={styles.texts}>
            <Text weight="bold" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="small" color="textSecondary">
              {[languages, formatSize(session)].filter(Boolean).join(" · ")}
            </Text>
          </View>
        </Pressable>
        <IconButton
          label={t("history.actions", { title })}
          icon={DotsThreeIcon}
          iconWeight="bold"
          hasSurface={false}
          onPress={onOpenActions}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  day: { paddingHorizontal: spacing.xs, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: spacing.xs,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  divider: { position: "absolute", top: 0, left: 72, right: 0, height: 1, backgroundColor: colors.divider },
  link: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md, paddingRight: 0 },
  texts: { flex: 1 },
}));
