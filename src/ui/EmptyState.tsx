import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { IconComponent } from "./Icon";
import { IconBadge } from "./IconBadge";
import { ScrollContent } from "./ScrollContent";
import { Text } from "./Text";
import { spacing, type Tone } from "./theme";
import { useIsNarrowLayout } from "./useIsNarrowLayout";

type Props = { icon: IconComponent; tone?: Tone; title: string; description?: string; children?: ReactNode };

/** Fills a screen's body that has nothing to show, and says what to do next. `children` are its actions. */
export function EmptyState({ icon, tone, title, description, children }: Props): ReactNode {
  const isNarrowLayout = useIsNarrowLayout();

  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <IconBadge icon={icon} tone={tone} size={isNarrowLayout ? 56 : 96} />
      <Text role="heading" variant={isNarrowLayout ? "heading" : "title"} style={styles.text}>
        {title}
      </Text>
      {description ? (
        <Text color="textSecondary" style={styles.text}>
          {description}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: "center", justifyContent: "center", paddingHorizontal: spacing.xl },
  text: { alignSelf: "stretch", textAlign: "center" },
  actions: { minWidth: "64%", maxWidth: "100%", marginTop: spacing.md },
});
