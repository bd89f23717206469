import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { showErrorToast, showToast } from "../ui/toast";
import { saveSession } from "./api";

type SessionSaving = { isSaved: boolean; saveToHistory: () => void };

/** The state behind a Save button. */
export function useSaveSession(sessionId: string): SessionSaving {
  const { t } = useTranslation();
  const [savedSessionId, setSavedSessionId] = useState<string | null>(null);
  const { mutate } = useMutation({ mutationFn: saveSession, onSuccess: handleSaved, onError: showErrorToast });

  function handleSaved(_: unknown, id: string): void {
    if (id !== savedSessionId) showToast(t("translation.savedToHistory"));
    setSavedSessionId(id);
  }

  return { isSaved: savedSessionId === sessionId, saveToHistory: () => mutate(sessionId) };
}
