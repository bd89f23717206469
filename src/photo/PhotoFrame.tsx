import type { ReactNode } from "react";
import { Image, StyleSheet, View, type ViewProps } from "react-native";
import { radius, spacing } from "../ui/theme";

type Props = ViewProps & { imageUri?: string | null };

/** The rounded area of the camera or a photo. A blurred copy of `imageUri` fills the margins that the photo leaves. */
export function PhotoFrame({ imageUri, children, ...props }: Props): ReactNode {
  return (
    <View style={styles.frame} {...props}>
      {imageUri ? <Image source={{ uri: imageUri }} blurRadius={32} style={styles.backdrop} /> : null}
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
  // The scale moves the blur's faded edges outside the frame.
  backdrop: { ...StyleSheet.absoluteFill, opacity: 0.35, transform: [{ scale: 1.3 }] },
});
