import { router } from "expo-router";
import { SignpostIcon } from "phosphor-react-native/src/icons/Signpost";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Screen } from "../ui/Screen";

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <EmptyState icon={SignpostIcon} title={t("notFound.title")} description={t("notFound.description")}>
        <Button label={t("notFound.goHome")} onPress={() => router.replace("/")} />
      </EmptyState>
    </Screen>
  );
}
