import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "../../ui/Avatar";
import { Row } from "../../ui/Row";
import { RowGroup } from "../../ui/RowGroup";
import { Sheet } from "../../ui/Sheet";
import { ConfirmActionSheet } from "../ConfirmActionSheet";
import { deleteRoom, leaveRoom, removeMember, transferOwnership } from "../managementApi";
import type { Member, Room } from "../types";
import { ActionRow } from "./ActionRow";
import { MemberListSheet } from "./MemberListSheet";
import type { MemberSheetView } from "./memberSheetView";
import { useMembers } from "./useMembers";

const MEMBER_ACTIONS = { removeMember, transferOwnership };
const ROOM_ACTIONS = { leaveRoom, deleteRoom };

/** The member list and the sheets that it leads to, one at a time. Closing any other sheet returns to the list. */
export function MemberSheets({ room, onClose }: { room: Room; onClose: () => void }): ReactNode {
  const [view, setView] = useState<MemberSheetView>({ type: "list" });
  const showList = (): void => setView({ type: "list" });

  switch (view.type) {
    case "list":
      return <MemberListSheet room={room} onChangeView={setView} onClose={onClose} />;
    case "newOwnerChoice":
      return (
        <NewOwnerSheet
          roomId={room.id}
          onSelect={(member) => setView({ type: "transferOwnership", member })}
          onClose={showList}
        />
      );
    case "memberOptions":
      return (
        <Sheet title={view.member.displayName} onClose={showList}>
          <RowGroup>
            <ActionRow action="transferOwnership" onPress={() => setView({ ...view, type: "transferOwnership" })} />
            <ActionRow action="removeMember" onPress={() => setView({ ...view, type: "removeMember" })} />
          </RowGroup>
        </Sheet>
      );
    case "removeMember":
    case "transferOwnership": {
      const performAction = MEMBER_ACTIONS[view.type];
      return (
        <ConfirmActionSheet
          action={view.type}
          memberName={view.member.displayName}
          performAction={() => performAction(room.id, view.member.userId)}
          onSuccess={showList}
          onClose={showList}
        />
      );
    }
    case "leaveRoom":
    case "deleteRoom": {
      const performAction = ROOM_ACTIONS[view.type];
      return (
        <ConfirmActionSheet
          action={view.type}
          performAction={() => performAction(room.id)}
          onSuccess={() => router.dismissTo("/rooms")}
          onClose={showList}
        />
      );
    }
  }
}

type NewOwnerSheetProps = { roomId: string; onSelect: (member: Member) => void; onClose: () => void };

function NewOwnerSheet({ roomId, onSelect, onClose }: NewOwnerSheetProps): ReactNode {
  const { t } = useTranslation();
  const candidates = useMembers(roomId).data?.filter((member) => member.role === "member");

  return (
    <Sheet title={t("rooms.members.chooseOwner")} onClose={onClose}>
      <RowGroup>
        {candidates?.map((member) => (
          <Row
            key={member.userId}
            label={member.displayName}
            description={t(`languages.${member.language}`)}
            leading={<Avatar name={member.displayName} />}
            onPress={() => onSelect(member)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
