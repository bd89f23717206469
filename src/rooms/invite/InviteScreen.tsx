import { useLocalSearchParams } from "expo-router";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { CrownSimpleIcon } from "phosphor-react-native/src/icons/CrownSimple";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { ErrorState } from "../../ui/ErrorState";
import { ListSkeleton } from "../../ui/ListSkeleton";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { copyText, shareText } from "../../ui/textSharing";
import { ActionPair } from "../ActionPair";
import { ACTION_ICONS, ConfirmActionSheet } from "../ConfirmActionSheet";
import { replaceJoinCode } from "../managementApi";
import type { Room } from "../types";
import { useRoom } from "../useRooms";
import { InviteCard } from "./InviteCard";
import { buildInviteLink } from "./joinCodes";

export function InviteScreen(): ReactNode {
  const { t } = useTranslation();
  const { roomId } = useLocalSearchParams<{ roomId: string }>();
  const roomQuery = useRoom(roomId);

  function renderPlaceholder(): ReactNode {
    if (roomQuery.isPending) return <ListSkeleton />;
    if (roomQuery.isLoadingError) return <ErrorState error={roomQuery.error} onRetry={roomQuery.refetch} />;
    return <EmptyState icon={CrownSimpleIcon} title={t("rooms.invite.ownerOnly")} />;
  }

  if (roomQuery.data?.joinCode) return <OwnerInviteScreen room={roomQuery.data} joinCode={roomQuery.data.joinCode} />;
  return <Screen header={<ScreenHeader title={t("rooms.invite.action")} />}>{renderPlaceholder()}</Screen>;
}

function OwnerInviteScreen({ room, joinCode }: { room: Room; joinCode: string }): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const invitation = t("rooms.invite.shareText", { room: room.name, code: joinCode, link: buildInviteLink(joinCode) });
  const actions = (
    <ActionPair
      primary={{ label: t("common.share"), icon: ExportIcon, onPress: () => shareText(invitation) }}
      secondary={{ label: t("rooms.invite.copy"), icon: CopyIcon, onPress: () => copyText(joinCode) }}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t("rooms.invite.title", { room: room.name })} />} footer={actions}>
      <InviteCard joinCode={joinCode}>
        <Button
          label={t("rooms.actions.replaceCode.label")}
          icon={ACTION_ICONS.replaceCode}
          iconWeight="bold"
          tone="primarySoft"
          variant="text"
          onPress={() => setIsConfirming(true)}
        />
      </InviteCard>
      {isConfirming && (
        <ConfirmActionSheet
          action="replaceCode"
          performAction={() => replaceJoinCode(room.id)}
          onSuccess={() => setIsConfirming(false)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
