import { useMutation, useQuery } from "@tanstack/react-query";
import { SignOutIcon } from "phosphor-react-native/src/icons/SignOut";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "../api/account";
import { useUploadQueue } from "../listen/uploadQueue";
import { useOutbox } from "../rooms/sync/outbox";
import { ROOMS_QUERY_OPTIONS } from "../rooms/sync/roomListCache";
import { ConfirmSheet } from "../ui/ConfirmSheet";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { deleteAccount, signOut } from "./api";

export function AccountSettings(): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<"signOut" | "deleteAccount" | null>(null);
  const signOutMutation = useMutation({ mutationFn: signOut });
  const signOutWarnings = useSignOutWarnings();

  function requestSignOut(): void {
    if (signOutWarnings.length > 0) setOpenSheet("signOut");
    else signOutMutation.mutate();
  }

  return (
    <>
      <RowGroup title={t("settings.account")}>
        <Row
          icon={SignOutIcon}
          label={t(signOutMutation.isPending ? "common.working" : "settings.signOut")}
          disabled={signOutMutation.isPending}
          trailing={null}
          onPress={requestSignOut}
        />
        <Row
          icon={TrashIcon}
          label={t("settings.deleteAccount")}
          color="error"
          trailing={null}
          onPress={() => setOpenSheet("deleteAccount")}
        />
      </RowGroup>
      {openSheet === "signOut" && (
        <ConfirmSheet
          icon={SignOutIcon}
          title={t("settings.signOutTitle")}
          consequence={signOutWarnings.join("\n")}
          confirmLabel={t("settings.signOut")}
          isWorking={signOutMutation.isPending}
          onConfirm={signOutMutation.mutate}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === "deleteAccount" && <DeleteAccountSheet onClose={() => setOpenSheet(null)} />}
    </>
  );
}

/** One sentence for each kind of unsent data that signing out deletes. */
function useSignOutWarnings(): string[] {
  const { t } = useTranslation();
  const unsentMessageCount = useOutbox((outbox) => outbox.entries.length);
  const hasUnsentRecording = useUploadQueue((queue) => queue.entries.some((entry) => entry.type === "chunk"));

  const warnings = [];
  if (unsentMessageCount > 0) warnings.push(t("settings.unsentMessages", { count: unsentMessageCount }));
  if (hasUnsentRecording) warnings.push(t("settings.unsentRecording"));
  return warnings;
}

function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const { data: rooms = [] } = useQuery(ROOMS_QUERY_OPTIONS);
  const deletion = useMutation({ mutationFn: deleteAccount });
  const ownedRoomCount = rooms.filter((room) => room.ownerId === profile.id).length;

  return (
    <ConfirmSheet
      icon={TrashIcon}
      title={t("settings.deleteTitle")}
      consequence={
        ownedRoomCount > 0
          ? t("settings.deleteConsequenceWithRooms", { count: ownedRoomCount })
          : t("settings.deleteConsequence")
      }
      confirmLabel={t("settings.deleteConfirm")}
      cancelLabel={t("settings.deleteCancel")}
      isWorking={deletion.isPending}
      error={deletion.error}
      onConfirm={deletion.mutate}
      onClose={onClose}
    />
  );
}
