import { useRecyclingState } from "@shopify/flash-list";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import type { LangCode } from "../../api/types";
import { showErrorToast } from "../../ui/toast";
import { getTranslationState } from "../messageContent";
import { retryTranslation } from "../sync/timelineCache";
import type { Message } from "../types";
import type { MessageAction } from "./messageParts";

export type TranslationControl = { status?: string; action?: MessageAction; isOriginalShown?: boolean };

/** Returns what a bubble says and offers about its translation, or null if the message needs none. */
export function useTranslationControl(message: Message, language: LangCode): TranslationControl | null {
  const { t } = useTranslation();
  const [isOriginalShown, setIsOriginalShown] = useRecyclingState(false, [message.id]);
  const retry = useMutation({ mutationFn: retryTranslation, onError: showErrorToast });
  const isRetrying = retry.isPending && retry.variables.id === message.id;

  switch (isRetrying ? "pending" : getTranslationState(message, language)) {
    case "not_needed":
      return null;
    case "pending":
      return { status: t("rooms.chat.translating") };
    case "failed":
      return {
        status: t("rooms.chat.notTranslated"),
        action: {
          name: "retryTranslation",
          label: t("rooms.chat.translateAgain"),
          onPress: () => retry.mutate(message),
        },
      };
    case "translated":
      return {
        isOriginalShown,
        action: {
          name: "toggleOriginal",
          label: t(isOriginalShown ? "rooms.chat.hideOriginal" : "rooms.chat.showOriginal"),
          onPress: () => setIsOriginalShown(!isOriginalShown),
        },
      };
  }
}
