import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "../../api/account";
import { announceText } from "../../audio/audioArbiter";
import { useAnnouncement } from "../../audio/useAnnouncement";
import { formatWithSender, getTranslationState, isFromOtherMember } from "../messageContent";
import type { Timeline } from "../sync/timeline";
import type { Room } from "../types";
import { useIsScreenVisible } from "./useIsScreenVisible";

type Options = { roomAtOpen: Room; timeline: Timeline | undefined; isSyncing: boolean };

const MIN_BACKLOG_MESSAGE_COUNT = 3;

/** Announces each new message once, when its translation has settled. A backlog is announced as one count. */
export function useMessageAnnouncements({ roomAtOpen, timeline, isSyncing }: Options): void {
  const { t } = useTranslation();
  const reader = useProfile();
  const isVisible = useIsScreenVisible();
  const announcedIdsRef = useRef(new Set<string>());
  useAnnouncement(roomAtOpen.unreadCount > 0 ? t("rooms.newMessages", { count: roomAtOpen.unreadCount }) : null);

  useEffect(() => {
    // A backlog arrives page by page, and is counted once it is complete.
    if (!timeline || isSyncing || !isVisible) return;
    const announcedIds = announcedIdsRef.current;
    const newMessages = timeline.messages
      .filter((message) => message.sequence > roomAtOpen.lastSequence && !announcedIds.has(message.id))
      .filter((message) => isFromOtherMember(message, reader.id))
      .filter((message) => getTranslationState(message, reader.homeLanguage) !== "pending");
    newMessages.forEach((message) => announcedIds.add(message.id));

    if (newMessages.length >= MIN_BACKLOG_MESSAGE_COUNT) {
      announceText(t("rooms.newMessages", { count: newMessages.length }));
      return;
    }
    for (const message of newMessages) {
      announceText([formatWithSender(message, reader), message.idiomNote].filter(Boolean).join("\n"));
    }
  }, [timeline, isSyncing, isVisible, roomAtOpen, reader, t]);
}
