import { router } from "expo-router";
import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "./IconButton";

/** Goes to the previous screen, or to Home when a link opened this one first. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function BackButton(): ReactNode {
  const { t } = useTranslation();
  return <IconButton label={t("common.back")} icon={CaretLeftIcon} iconWeight="bold" onPress={navigateBack} />;
}
