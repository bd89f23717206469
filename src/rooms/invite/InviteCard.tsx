import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { Card } from "../../ui/Card";
import { ScrollContent } from "../../ui/ScrollContent";
import { Text } from "../../ui/Text";
import { radius, spacing } from "../../ui/theme";
import { useIsNarrowLayout } from "../../ui/useIsNarrowLayout";
import { buildInviteLink } from "./joinCodes";
import { JoinCodeText } from "./JoinCodeText";

type Props = { joinCode: string; children: ReactNode };

/** Fills a screen's body with the room's QR code and join code. `children` are its actions. */
export function InviteCard({ joinCode, children }: Props): ReactNode {
  const { t } = useTranslation();
  const qrCodeSize = useIsNarrowLayout() ? 128 : 196;

  return (
    <ScrollContent>
      <Card style={styles.card}>
        <View accessible role="img" aria-label={t("rooms.invite.qrCode")} style={styles.qrCode}>
          <QRCode value={buildInviteLink(joinCode)} size={qrCodeSize} />
        </View>
        <JoinCodeText joinCode={joinCode} />
        <Text color="textSecondary" style={styles.description}>
          {t("rooms.invite.description")}
        </Text>
        {children}
      </Card>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.lg },
  // Scanners need a light margin around the code, also in the dark theme.
  qrCode: { padding: 22, borderRadius: radius.card, backgroundColor: "white" },
  description: { textAlign: "center" },
});
