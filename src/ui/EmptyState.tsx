import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { IconComponent } from "./Icon";
import { IconBadge } from "./IconBadge";
import { ScrollContent } from "./ScrollContent";
import { Text } from "./Text";
import { spacing, type Tone } from "./theme";

type Props = { icon: IconComponent; tone?: Tone; title: string; description?: string; children?: ReactNode };

/** Fills a screen's body that has nothing to show, and says what to do next. `children` are its actions. */
export function EmptyState({ icon, tone, title, description, children }: Props): ReactNode {
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <IconBadge icon={icon} tone={tone} size={96} />
      <Text role="heading" variant="title" style={styles.text}>
        {title}
      </Text>
      {description ? (
        <Text color="textSecondary" style={styles.text}>
          {description}
        </Text>
      ) : null}
      {children}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: "center", justifyContent: "center", paddingHorizontal: spacing.xl },
  text: { alignSelf: "stretch", textAlign: "center" },
});
