import { useLocalSearchParams } from "expo-router";
import { UsersIcon } from "phosphor-react-native/src/icons/Users";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ErrorState } from "../../ui/ErrorState";
import { IconButton } from "../../ui/IconButton";
import { ListSkeleton } from "../../ui/ListSkeleton";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { MemberSheets } from "../members/MemberSheets";
import { deleteUnsentText, openRoomIds } from "../sync/formerRooms";
import { getCachedRooms } from "../sync/roomListCache";
import type { Room } from "../types";
import { useRoom } from "../useRooms";
import { Composer } from "./Composer";
import { formatDetails } from "./formatDetails";
import { FormerMemberState } from "./FormerMemberState";
import { RoomMessages } from "./RoomMessages";

export function RoomScreen(): ReactNode {
  const { roomId } = useLocalSearchParams<{ roomId: string }>();
  return <RoomView key={roomId} roomId={roomId} />;
}

function RoomView({ roomId }: { roomId: string }): ReactNode {
  const { data: room, error, isFetchedAfterMount, refetch } = useRoom(roomId);
  const [lastKnownName, setLastKnownName] = useState(room?.name);
  if (room && room.name !== lastKnownName) setLastKnownName(room.name);
  useUnsentTextRetention(roomId);

  if (!lastKnownName && (error || !isFetchedAfterMount)) {
    return (
      <Screen header={<ScreenHeader />}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton />}
      </Screen>
    );
  }

  return (
    <Screen
      header={room ? <RoomHeader room={room} /> : <ScreenHeader title={lastKnownName} />}
      footer={<Composer roomId={roomId} isMember={Boolean(room)} />}
    >
      {room ? <RoomMessages room={room} /> : <FormerMemberState roomId={roomId} />}
    </Screen>
  );
}

function RoomHeader({ room }: { room: Room }): ReactNode {
  const { t } = useTranslation();
  const [areMembersShown, setAreMembersShown] = useState(false);
  const counts = [
    t("rooms.chat.memberCount", { count: room.memberCount }),
    t("rooms.chat.languageCount", { count: room.languageCount }),
  ];

  return (
    <ScreenHeader title={room.name} subtitle={formatDetails(counts)}>
      <IconButton label={t("rooms.members.title")} icon={UsersIcon} onPress={() => setAreMembersShown(true)} />
      {areMembersShown && <MemberSheets room={room} onClose={() => setAreMembersShown(false)} />}
    </ScreenHeader>
  );
}

/** If the membership ends while the screen is open, the draft and the outbox entries stay until it closes. */
function useUnsentTextRetention(roomId: string): void {
  useEffect(() => {
    openRoomIds.add(roomId);
    return () => {
      openRoomIds.delete(roomId);
      const isFormerRoom = getCachedRooms()?.every((room) => room.id !== roomId);
      if (isFormerRoom) deleteUnsentText((id) => id === roomId);
    };
  }, [roomId]);
}
