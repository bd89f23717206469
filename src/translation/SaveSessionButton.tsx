import { BookmarkSimpleIcon } from "phosphor-react-native/src/icons/BookmarkSimple";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../ui/IconButton";
import { useSaveSession } from "./useSaveSession";

export function SaveSessionButton({ sessionId }: { sessionId: string }): ReactNode {
  const { t } = useTranslation();
  const { isSaved, saveToHistory } = useSaveSession(sessionId);

  return (
    <IconButton
      label={t(isSaved ? "common.saved" : "common.save")}
      icon={isSaved ? CheckCircleIcon : BookmarkSimpleIcon}
      tone={isSaved ? "primarySoft" : "neutral"}
      onPress={saveToHistory}
    />
  );
}
