import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "../i18n/i18n";
import { Button } from "./Button";
import { ErrorMessage } from "./ErrorMessage";
import type { IconComponent } from "./Icon";
import { IconBadge } from "./IconBadge";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

type Props = {
  icon: IconComponent;
  title: string;
  consequence: string;
  confirmLabel: string;
  cancelLabel?: string;
  isWorking?: boolean;
  error?: Error | null;
  onConfirm: () => void;
  onClose: () => void;
};

/** Asks before a destructive action, and stays open with the cause if the action fails. */
export function ConfirmSheet(props: Props): ReactNode {
  const { icon, title, consequence, confirmLabel, cancelLabel, isWorking, error, onConfirm, onClose } = props;
  const { t } = useTranslation();

  return (
    <Sheet title={title} badge={<IconBadge icon={icon} tone="error" />} onClose={onClose}>
      <Text color="textSecondary">{consequence}</Text>
      {error && <ErrorMessage message={getErrorMessage(error)} />}
      <Button label={confirmLabel} tone="error" isWorking={isWorking} onPress={onConfirm} />
      <Button label={cancelLabel ?? t("common.cancel")} tone="neutral" onPress={onClose} />
    </Sheet>
  );
}
