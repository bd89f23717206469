import { MicrophoneSlashIcon } from "phosphor-react-native/src/icons/MicrophoneSlash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PermissionCard } from "../ui/PermissionCard";

export function MicrophoneDeniedCard(): ReactNode {
  const { t } = useTranslation();

  return (
    <PermissionCard
      icon={MicrophoneSlashIcon}
      title={t("microphone.denied")}
      description={t("microphone.deniedDescription")}
    />
  );
}
