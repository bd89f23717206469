import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { UsersThreeIcon } from "phosphor-react-native/src/icons/UsersThree";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "../../api/account";
import { getErrorMessage } from "../../i18n/i18n";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { ErrorMessage } from "../../ui/ErrorMessage";
import { IconBadge } from "../../ui/IconBadge";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import { joinRoom } from "../api";
import { JoinCodeText } from "./JoinCodeText";
import { clearPendingInvite, usePendingInvite } from "./pendingInvite";

/** Asks before joining through a link. Audio mode asks by voice instead. */
export function PendingInviteSheet(): ReactNode {
  const { audioMode } = useProfile();
  const joinCode = usePendingInvite((invite) => invite.joinCode);
  return joinCode && !audioMode ? <JoinConfirmation key={joinCode} joinCode={joinCode} /> : null;
}

function JoinConfirmation({ joinCode }: { joinCode: string }): ReactNode {
  const { t } = useTranslation();
  const join = useMutation({
    mutationFn: joinRoom,
    onSuccess: (room) => {
      clearPendingInvite();
      router.navigate(`/rooms/${room.id}`);
    },
  });

  return (
    <Sheet
      title={t("rooms.join.confirmTitle")}
      badge={<IconBadge icon={UsersThreeIcon} />}
      onClose={clearPendingInvite}
    >
      <Text color="textSecondary">{t("rooms.join.confirmDescription")}</Text>
      <Card>
        <JoinCodeText joinCode={joinCode} />
      </Card>
      {join.error && <ErrorMessage message={getErrorMessage(join.error)} />}
      <Button label={t("rooms.join.submit")} isWorking={join.isPending} onPress={() => join.mutate(joinCode)} />
      <Button label={t("common.cancel")} tone="neutral" onPress={clearPendingInvite} />
    </Sheet>
  );
}
