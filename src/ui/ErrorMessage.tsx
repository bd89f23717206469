import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import type { LangCode } from "../api/types";
import { useAnnouncement } from "../audio/useAnnouncement";
import { Notice } from "./Notice";
import { useIsShownInBanner } from "./OfflineBanner";
import { SheetStateContext } from "./Sheet";

type Props = { message: string; language?: LangCode };

/** An error beside the input that caused it. A screen reader announces it. */
export function ErrorMessage({ message, language }: Props): ReactNode {
  const { t } = useTranslation();
  const isBannerCovered = use(SheetStateContext) !== null;
  const text = useIsShownInBanner(message) && !isBannerCovered ? t("common.errorTitle") : message;
  useAnnouncement(message);

  return <Notice tone="error" icon={WarningCircleIcon} weight="semibold" text={text} language={language} />;
}
