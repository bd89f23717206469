import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "../audio/useAnnouncement";
import { getServices } from "../services/services";
import { Button } from "./Button";
import { Card } from "./Card";
import type { IconComponent } from "./Icon";
import { IconBadge } from "./IconBadge";
import { Text } from "./Text";
import { spacing } from "./theme";
import { useIsNarrowLayout } from "./useIsNarrowLayout";

type Props = { icon: IconComponent; title: string; description: string };

/** Explains a denied permission and links to the system settings. */
export function PermissionCard({ icon, title, description }: Props): ReactNode {
  const { t } = useTranslation();
  const isNarrowLayout = useIsNarrowLayout();
  useAnnouncement(title);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {!isNarrowLayout && <IconBadge icon={icon} tone="error" />}
        <View style={styles.texts}>
          <Text weight="bold">{title}</Text>
          <Text variant="small" color="textSecondary">
            {description}
          </Text>
        </View>
      </View>
      <Button
        role="link"
        label={t("common.openSettings")}
        tone="neutral"
        variant="compact"
        onPress={getServices().system.openSettings}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
});
