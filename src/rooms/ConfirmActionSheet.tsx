import { useMutation } from "@tanstack/react-query";
import { ArrowsClockwiseIcon } from "phosphor-react-native/src/icons/ArrowsClockwise";
import { CrownSimpleIcon } from "phosphor-react-native/src/icons/CrownSimple";
import { SignOutIcon } from "phosphor-react-native/src/icons/SignOut";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { UserMinusIcon } from "phosphor-react-native/src/icons/UserMinus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "../ui/ConfirmSheet";
import { showToast } from "../ui/toast";

export const ACTION_ICONS = {
  replaceCode: ArrowsClockwiseIcon,
  removeMember: UserMinusIcon,
  transferOwnership: CrownSimpleIcon,
  leaveRoom: SignOutIcon,
  deleteRoom: TrashIcon,
};

type Props = {
  action: keyof typeof ACTION_ICONS;
  memberName?: string;
  performAction: () => Promise<void>;
  /** Also runs if the action's own server event has already closed the sheet. */
  onSuccess: () => void;
  onClose: () => void;
};

export function ConfirmActionSheet({ action, memberName, performAction, onSuccess, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const mutation = useMutation({
    mutationFn: performAction,
    onSuccess: () => {
      showToast(t(`rooms.actions.${action}.done`, { name: memberName }));
      onSuccess();
    },
  });

  return (
    <ConfirmSheet
      icon={ACTION_ICONS[action]}
      title={t(`rooms.actions.${action}.question`, { name: memberName })}
      consequence={t(`rooms.actions.${action}.consequence`)}
      confirmLabel={t(`rooms.actions.${action}.label`)}
      isWorking={mutation.isPending}
      error={mutation.error}
      onConfirm={mutation.mutate}
      onClose={onClose}
    />
  );
}
