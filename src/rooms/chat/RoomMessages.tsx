import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { ChatsCircleIcon } from "phosphor-react-native/src/icons/ChatsCircle";
import { UserPlusIcon } from "phosphor-react-native/src/icons/UserPlus";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "../../api/account";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { ErrorState } from "../../ui/ErrorState";
import { ListSkeleton } from "../../ui/ListSkeleton";
import { InviteCard } from "../invite/InviteCard";
import { getTimeline, getTimelineQueryOptions } from "../sync/timelineCache";
import { useOutboxEntries } from "../sync/useOutboxEntries";
import type { Room } from "../types";
import { buildChatRows } from "./chatRows";
import { MessageList } from "./MessageList";
import { useMarkRead } from "./useMarkRead";
import { useMessageAnnouncements } from "./useMessageAnnouncements";

export function RoomMessages({ room }: { room: Room }): ReactNode {
  const reader = useProfile();
  const [roomAtOpen] = useState(room);
  const timelineQuery = useQuery(getTimelineQueryOptions(room.id));
  const timeline = timelineQuery.data ?? getTimeline(room.id);
  const entries = useOutboxEntries(room.id);
  const rows = useMemo(
    () => buildChatRows({ timeline, entries, reader, roomAtOpen }),
    [timeline, entries, reader, roomAtOpen],
  );
  useMarkRead(room, timeline);
  useMessageAnnouncements({ roomAtOpen, timeline, isSyncing: timelineQuery.isFetching });

  if (rows.length > 0) {
    const hasOlderMessages = timeline !== undefined && timeline.firstSequence > 1;
    return <MessageList roomId={room.id} rows={rows} hasOlderMessages={hasOlderMessages} />;
  }
  if (timeline) return <EmptyRoom room={room} />;
  if (timelineQuery.isError) return <ErrorState error={timelineQuery.error} onRetry={timelineQuery.refetch} />;
  return <ListSkeleton />;
}

function EmptyRoom({ room }: { room: Room }): ReactNode {
  const { t } = useTranslation();
  if (!room.joinCode) {
    return (
      <EmptyState icon={ChatsCircleIcon} title={t("rooms.noMessages")} description={t("rooms.chat.emptyDescription")} />
    );
  }

  return (
    <InviteCard joinCode={room.joinCode}>
      <Button
        label={t("rooms.invite.action")}
        icon={UserPlusIcon}
        tone="primarySoft"
        onPress={() => router.navigate(`/rooms/${room.id}/invite`)}
      />
    </InviteCard>
  );
}
