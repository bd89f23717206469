import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { StopIcon } from "phosphor-react-native/src/icons/Stop";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "../ui/ConfirmSheet";

/** While mounted, asks before the back button, the back gesture or a link removes the screen. */
export function LeaveConfirmation(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [preventedAction, setPreventedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setPreventedAction(data.action));
  if (!preventedAction) return null;

  return (
    <ConfirmSheet
      icon={StopIcon}
      title={t("listen.leaveTitle")}
      consequence={t("listen.leaveConsequence")}
      confirmLabel={t("listen.leaveConfirm")}
      cancelLabel={t("listen.leaveCancel")}
      onConfirm={() => navigation.dispatch(preventedAction)}
      onClose={() => setPreventedAction(null)}
    />
  );
}
