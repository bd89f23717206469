import type { ReactNode } from "react";
import { Image, StyleSheet, View, type ViewProps } from "react-native";
import { radius, spacing } from "../ui/theme";
import { createThemedStyles } from "../ui/useTheme";

const BACKDROP_BLUR_RADIUS = 30;

/** The rounded area of the camera or a photo. A blurred `backdropUri` fills the space that the photo leaves. */
export function PhotoFrame({ backdropUri, children, ...props }: ViewProps & { backdropUri?: string }): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.frame} {...props}>
      {backdropUri ? (
        <Image source={{ uri: backdropUri }} blurRadius={BACKDROP_BLUR_RADIUS} style={styles.backdrop} />
      ) : null}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flex: 1,
    marginHorizontal: spacing.lg,
    borderRadius: radius.sheet,
    overflow: "hidden",
    backgroundColor: colors.control,
  },
  backdrop: { ...StyleSheet.absoluteFill, opacity: 0.7, transform: [{ scale: 1.3 }] },
}));
