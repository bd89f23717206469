import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWorkingNotice } from "../../audio/useWorkingNotice";
import { Avatar } from "../../ui/Avatar";
import { Row } from "../../ui/Row";
import { RowGroup } from "../../ui/RowGroup";
import { showErrorToast, showToast } from "../../ui/toast";
import { allowRejoin } from "../managementApi";
import { type RemovedMember, useRemovedMembers } from "./useMembers";

export function RemovedMemberList({ roomId }: { roomId: string }): ReactNode {
  const { t } = useTranslation();
  const { data: removedMembers = [] } = useRemovedMembers(roomId);
  if (removedMembers.length === 0) return null;

  return (
    <RowGroup title={t("rooms.members.removedTitle")}>
      {removedMembers.map((member) => (
        <RemovedMemberRow key={member.userId} roomId={roomId} member={member} />
      ))}
    </RowGroup>
  );
}

function RemovedMemberRow({ roomId, member }: { roomId: string; member: RemovedMember }): ReactNode {
  const { t } = useTranslation();
  const mutation = useMutation({
    mutationFn: () => allowRejoin(roomId, member.userId),
    onSuccess: () => showToast(t("rooms.members.allowedBack", { name: member.displayName })),
    onError: showErrorToast,
  });
  useWorkingNotice(mutation.isPending);

  return (
    <Row
      label={member.displayName}
      value={t(mutation.isPending ? "common.working" : "rooms.members.allowBack")}
      leading={<Avatar name={member.displayName} />}
      disabled={mutation.isPending}
      onPress={() => mutation.mutate()}
    />
  );
}
