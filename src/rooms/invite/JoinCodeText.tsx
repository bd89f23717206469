import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MONOSPACE_FONT } from "../../ui/fonts";
import { SectionLabel } from "../../ui/SectionLabel";
import { Text } from "../../ui/Text";
import { spellJoinCode } from "./joinCodes";

export function JoinCodeText({ joinCode }: { joinCode: string }): ReactNode {
  const { t } = useTranslation();
  const label = t("rooms.invite.spelledCode", { code: spellJoinCode(joinCode) });

  return (
    <View accessible role="group" aria-label={label} style={styles.container}>
      <SectionLabel>{t("rooms.invite.code")}</SectionLabel>
      <Text maxFontSizeMultiplier={1.2} style={[MONOSPACE_FONT, styles.code]}>
        {joinCode}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center" },
  code: { fontSize: 44, lineHeight: 56, letterSpacing: 5 },
});
