import { UserMinusIcon } from "phosphor-react-native/src/icons/UserMinus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAnnouncement } from "../../audio/useAnnouncement";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { EmptyState } from "../../ui/EmptyState";
import { SectionLabel } from "../../ui/SectionLabel";
import { Text } from "../../ui/Text";
import { copyText } from "../../ui/textSharing";
import { useOutboxEntries } from "../sync/useOutboxEntries";

export function FormerMemberState({ roomId }: { roomId: string }): ReactNode {
  const { t } = useTranslation();
  const unsentText = useOutboxEntries(roomId)
    .map((entry) => entry.text)
    .join("\n");
  const title = t("errors.not_a_member");
  useAnnouncement(title);

  return (
    <EmptyState icon={UserMinusIcon} tone="error" title={title} description={t("rooms.chat.formerMemberDescription")}>
      {unsentText ? (
        <Card>
          <SectionLabel>{t("rooms.chat.failed")}</SectionLabel>
          <Text>{unsentText}</Text>
          <Button label={t("common.copy")} tone="neutral" variant="compact" onPress={() => copyText(unsentText)} />
        </Card>
      ) : null}
    </EmptyState>
  );
}
