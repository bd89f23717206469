import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAnnouncement } from "../audio/useAnnouncement";
import { getServices } from "../services/services";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import type { IconComponent } from "./Icon";

type Props = { icon: IconComponent; title: string; description: string };

/** Fills a screen's body that a denied permission leaves empty. Beside other content, use `PermissionCard`. */
export function PermissionState(props: Props): ReactNode {
  const { t } = useTranslation();
  const { openSettings } = getServices().system;
  useAnnouncement(props.title);

  return (
    <EmptyState tone="error" {...props}>
      <Button role="link" label={t("common.openSettings")} tone="neutral" onPress={openSettings} />
    </EmptyState>
  );
}
