import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { useIsOnline } from "../../api/connectivity";
import { markRead } from "../api";
import { findLastContiguousMessage, type Timeline } from "../sync/timeline";
import type { Room } from "../types";
import { useIsScreenVisible } from "./useIsScreenVisible";

/** Marks the visible room as read. After a failure, the next message, reconnect or visit tries again. */
export function useMarkRead(room: Room, timeline: Timeline | undefined): void {
  const { mutate } = useMutation({ mutationFn: markRead });
  const isOnline = useIsOnline();
  const isVisible = useIsScreenVisible();
  const lastMessage = findLastContiguousMessage(timeline);
  const unreadMessageId = lastMessage && lastMessage.sequence > room.lastReadSequence ? lastMessage.id : null;
  const markLastMessage = useEffectEvent(() => lastMessage && mutate(lastMessage));

  useEffect(() => {
    if (unreadMessageId && isVisible) markLastMessage();
  }, [unreadMessageId, isOnline, isVisible]);
}
