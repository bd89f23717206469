import { CameraView, type CameraViewProps } from "expo-camera";
import type { ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "../ui/Text";
import { palettes, radius, spacing } from "../ui/theme";

/** The camera's preview with a framing guide. The camera is open for as long as this is mounted. */
export function Viewfinder(props: CameraViewProps & { ref: Ref<CameraView> }): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <CameraView style={StyleSheet.absoluteFill} {...props} />
      <View style={styles.guide}>
        <View style={styles.hint}>
          <Text variant="small" weight="semibold" style={styles.hintText}>
            {t("photo.framingHint")}
          </Text>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  guide: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    margin: spacing.md,
    padding: spacing.sm,
    borderWidth: 3,
    borderColor: "rgba(255, 255, 255, 0.65)",
    borderRadius: radius.field,
  },
  hint: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: palettes.dark.background,
  },
  hintText: { color: palettes.dark.text, textAlign: "center" },
});
