import { ArrowClockwiseIcon } from "phosphor-react-native/src/icons/ArrowClockwise";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAnnouncement } from "../audio/useAnnouncement";
import { getErrorMessage } from "../i18n/i18n";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { useIsShownInBanner } from "./OfflineBanner";

type Props = { error: unknown; onRetry: () => void };

export function ErrorState({ error, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const message = getErrorMessage(error);
  const description = useIsShownInBanner(message) ? undefined : message;
  useAnnouncement(message);

  return (
    <EmptyState icon={WarningCircleIcon} tone="error" title={t("common.errorTitle")} description={description}>
      <Button label={t("common.retry")} icon={ArrowClockwiseIcon} iconWeight="bold" onPress={onRetry} />
    </EmptyState>
  );
}
