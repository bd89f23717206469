import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { getCardSurface } from "../ui/Card";
import { CountBadge } from "../ui/CountBadge";
import type { IconComponent } from "../ui/Icon";
import { IconBadge } from "../ui/IconBadge";
import { Pressable } from "../ui/Pressable";
import { Text } from "../ui/Text";
import { spacing, type Tone } from "../ui/theme";
import { createThemedStyles } from "../ui/useTheme";

type Props = {
  title: string;
  description: string;
  href: Href;
  icon: IconComponent;
  tone: Tone;
  unreadCount?: number;
  isFullWidth: boolean;
};

/** Keeps a one-word title on one line. */
const MAX_TITLE_FONT_SCALE = 1.7;

export function HomeTile({ title, description, href, icon, tone, unreadCount = 0, isFullWidth }: Props): ReactNode {
  const styles = useStyles();
  const hasUnread = unreadCount > 0;

  return (
    <Pressable
      // The unread count is state, so it is spoken even with hints turned off.
      aria-label={hasUnread ? `${title}, ${description}` : title}
      accessibilityHint={hasUnread ? undefined : description}
      onPress={() => router.navigate(href)}
      style={[styles.tile, isFullWidth && styles.fullWidthTile]}
    >
      <IconBadge icon={icon} tone={tone} size={isFullWidth ? 48 : 56} />
      <View style={isFullWidth && styles.fullWidthTexts}>
        <Text variant="heading" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
          {title}
        </Text>
        <Text variant="small" color="textSecondary">
          {description}
        </Text>
      </View>
      <View style={styles.badge}>
        <CountBadge count={unreadCount} />
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    ...getCardSurface(colors),
    flexGrow: 1,
    flexBasis: "40%",
    justifyContent: "space-between",
    gap: spacing.md,
    padding: spacing.lg,
  },
  fullWidthTile: { flexBasis: "100%", flexDirection: "row", alignItems: "center" },
  fullWidthTexts: { flex: 1 },
  badge: { position: "absolute", top: spacing.lg, right: spacing.lg },
}));
