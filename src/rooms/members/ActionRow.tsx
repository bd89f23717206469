import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "../../ui/Row";
import { ACTION_ICONS } from "../ConfirmActionSheet";

type Props = { action: keyof typeof ACTION_ICONS; onPress: () => void };

export function ActionRow({ action, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const rowProps = { label: t(`rooms.actions.${action}.label`), icon: ACTION_ICONS[action], onPress };
  return action === "transferOwnership" ? <Row {...rowProps} /> : <Row {...rowProps} color="error" trailing={null} />;
}
