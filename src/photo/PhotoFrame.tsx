import type { ReactNode } from "react";
import { Image, StyleSheet, View, type ViewProps } from "react-native";
import { radius, spacing } from "../ui/theme";

type Props = ViewProps & { imageUri?: string | null };

/** The rounded area of the camera or a photo. A blurred copy of `imageUri` fills the margins that the photo leaves. */
export function PhotoFrame({ imageUri, children, ...props }: Props): ReactNode {
  return (
    <View style={styles.frame} {...props}>
      {imageUri ? (
        <Image source={{ uri: imageUri }} resizeMode="stretch" blurRadius={16} style={styles.backdrop} />
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    marginHorizontal: spacing.lg,
    borderRadius: radius.card,
    overflow: "hidden",
    backgroundColor: "black",
  },
  backdrop: { ...StyleSheet.absoluteFill, opacity: 0.8 },
});
