import { router } from "expo-router";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { UserPlusIcon } from "phosphor-react-native/src/icons/UserPlus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useProfile } from "../../api/account";
import { getErrorMessage } from "../../i18n/i18n";
import { Avatar } from "../../ui/Avatar";
import { Button } from "../../ui/Button";
import { ErrorMessage } from "../../ui/ErrorMessage";
import { IconButton } from "../../ui/IconButton";
import { ListSkeleton } from "../../ui/ListSkeleton";
import { Row, RowContent } from "../../ui/Row";
import { RowGroup } from "../../ui/RowGroup";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import { radius, spacing } from "../../ui/theme";
import { useIsNarrowLayout } from "../../ui/useIsNarrowLayout";
import { createThemedStyles } from "../../ui/useTheme";
import { formatDetails } from "../chat/formatDetails";
import { MAX_ROOM_MEMBERS } from "../limits";
import type { Member, Room } from "../types";
import { ActionRow } from "./ActionRow";
import type { MemberSheetView } from "./memberSheetView";
import { RemovedMemberList } from "./RemovedMemberList";
import { useMembers } from "./useMembers";

type Props = { room: Room; onChangeView: (view: MemberSheetView) => void; onClose: () => void };

export function MemberListSheet({ room, onChangeView, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const userId = useProfile().id;
  const membersQuery = useMembers(room.id);
  const members = membersQuery.data ?? [];
  const isOwner = room.ownerId === userId;
  const exitAction = isOwner ? "deleteRoom" : "leaveRoom";
  const capacity = t("rooms.members.capacity", { current: room.memberCount, max: MAX_ROOM_MEMBERS });

  function openInvite(): void {
    onClose();
    router.navigate(`/rooms/${room.id}/invite`);
  }

  return (
    <Sheet title={t("rooms.members.title")} detail={capacity} onClose={onClose}>
      {membersQuery.isPending && (
        <View style={styles.skeleton}>
          <ListSkeleton />
        </View>
      )}
      {membersQuery.isLoadingError && (
        <>
          <ErrorMessage message={getErrorMessage(membersQuery.error)} />
          <Button label={t("common.retry")} tone="neutral" onPress={membersQuery.refetch} />
        </>
      )}
      {members.length > 0 && (
        <RowGroup>
          {members.map((member) => (
            <MemberRow
              key={member.userId}
              member={member}
              isSelf={member.userId === userId}
              onOpenOptions={isOwner ? () => onChangeView({ type: "memberOptions", member }) : null}
            />
          ))}
        </RowGroup>
      )}
      <RowGroup>
        {isOwner && <Row label={t("rooms.invite.action")} icon={UserPlusIcon} onPress={openInvite} />}
        {isOwner && members.length > 1 && (
          <ActionRow action="transferOwnership" onPress={() => onChangeView({ type: "newOwnerChoice" })} />
        )}
        <ActionRow action={exitAction} onPress={() => onChangeView({ type: exitAction })} />
      </RowGroup>
      {isOwner && <RemovedMemberList roomId={room.id} />}
    </Sheet>
  );
}

type MemberRowProps = { member: Member; isSelf: boolean; onOpenOptions: (() => void) | null };

function MemberRow({ member, isSelf, onOpenOptions }: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrowLayout = useIsNarrowLayout();
  const name = member.displayName;
  const languageName = t(`languages.${member.language}`);
  const isOwner = member.role === "owner";
  const ownerBadge = (
    <View style={styles.ownerBadge}>
      <Text variant="small" weight="semibold" color="primaryText">
        {t("rooms.members.owner")}
      </Text>
    </View>
  );
  const optionsButton = onOpenOptions && (
    <IconButton
      label={t("rooms.members.options", { name })}
      icon={DotsThreeIcon}
      iconWeight="bold"
      hasSurface={false}
      onPress={onOpenOptions}
    />
  );

  return (
    <RowContent
      label={isSelf ? t("rooms.members.self", { name }) : name}
      description={isOwner && isNarrowLayout ? formatDetails([t("rooms.members.owner"), languageName]) : languageName}
      leading={<Avatar name={name} />}
      trailing={isOwner ? !isNarrowLayout && ownerBadge : optionsButton}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  skeleton: { height: 220, marginHorizontal: -spacing.lg },
  ownerBadge: {
    maxWidth: "40%",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.primaryContainer,
  },
}));
