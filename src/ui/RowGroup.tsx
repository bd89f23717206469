import { Children, isValidElement, type ReactNode } from "react";
import { View } from "react-native";
import { getCardSurface } from "./Card";
import { SectionLabel } from "./SectionLabel";
import { spacing } from "./theme";
import { createThemedStyles } from "./useTheme";

type Props = { title?: string; children: ReactNode };

/** A card of rows with inset dividers. */
export function RowGroup({ title, children }: Props): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.group}>
      {title ? (
        <SectionLabel role="heading" style={styles.title}>
          {title}
        </SectionLabel>
      ) : null}
      <View style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  card: { ...getCardSurface(colors), overflow: "hidden" },
  divider: { height: 1, marginLeft: 50, backgroundColor: colors.divider },
}));
