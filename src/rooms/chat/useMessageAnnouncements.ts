import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "../../api/account";
import { announceText } from "../../audio/audioArbiter";
import { useAnnouncement } from "../../audio/useAnnouncement";
import { formatWithSender, getTranslationState, isFromOtherMember } from "../messageContent";
import type { Timeline } from "../sync/timeline";
import type { Message, Room } from "../types";
import { useIsScreenVisible } from "./useIsScreenVisible";

type Options = { roomAtOpen: Room; timeline: Timeline | undefined; isSyncing: boolean };

const MIN_BACKLOG_MESSAGE_COUNT = 3;
export const PENDING_NOTICE_DELAY_MS = 10_000;

/** Announces each new message once, when its translation has settled. A backlog is announced as one count. */
export function useMessageAnnouncements({ roomAtOpen, timeline, isSyncing }: Options): void {
  const { t } = useTranslation();
  const reader = useProfile();
  const visibleMessages = useIsScreenVisible() && timeline ? timeline.messages : [];
  const newMessages = visibleMessages.filter(
    (message) => message.sequence > roomAtOpen.lastSequence && isFromOtherMember(message, reader.id),
  );
  const isPending = (message: Message): boolean => getTranslationState(message, reader.homeLanguage) === "pending";

  useAnnouncement(roomAtOpen.unreadCount > 0 ? t("rooms.newMessages", { count: roomAtOpen.unreadCount }) : null);
  // A backlog arrives page by page, and is counted once it is complete.
  useSettledAnnouncements(isSyncing ? [] : newMessages.filter((message) => !isPending(message)));
  usePendingNotice(newMessages.filter(isPending));
}

function useSettledAnnouncements(settledMessages: Message[]): void {
  const { t } = useTranslation();
  const reader = useProfile();
  const announcedIdsRef = useRef(new Set<string>());

  useEffect(() => {
    const announcedIds = announcedIdsRef.current;
    const messages = settledMessages.filter((message) => !announcedIds.has(message.id));
    messages.forEach((message) => announcedIds.add(message.id));

    if (messages.length >= MIN_BACKLOG_MESSAGE_COUNT) {
      announceText(t("rooms.newMessages", { count: messages.length }));
      return;
    }
    for (const message of messages) {
      announceText([formatWithSender(message, reader), message.idiomNote].filter(Boolean).join("\n"));
    }
  }, [settledMessages, reader, t]);
}

/** Announces the count of messages whose translation is delayed, as it is while the model server is unreachable. */
function usePendingNotice(pendingMessages: Message[]): void {
  const { t } = useTranslation();
  const [lastCountedSequence, setLastCountedSequence] = useState(0);
  const sequences = pendingMessages
    .map(({ sequence }) => sequence)
    .filter((sequence) => sequence > lastCountedSequence);
  const [oldestSequence] = sequences;
  const announceCount = useEffectEvent(() => {
    announceText(`${t("rooms.newMessages", { count: sequences.length })}\n${t("rooms.chat.translating")}`);
    setLastCountedSequence(Math.max(...sequences));
  });

  useEffect(() => {
    if (oldestSequence === undefined) return;
    const timer = setTimeout(() => announceCount(), PENDING_NOTICE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [oldestSequence]);
}
