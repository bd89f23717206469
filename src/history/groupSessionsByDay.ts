import dayjs from "dayjs";
import type { Session } from "./types";

export type SessionListItem = { session: Session; isFirstOfDay: boolean; isLastOfDay: boolean };

export function groupSessionsByDay(sessions: Session[]): SessionListItem[] {
  return sessions.map((session, index) => ({
    session,
    isFirstOfDay: !isSameDay(session, sessions[index - 1]),
    isLastOfDay: !isSameDay(session, sessions[index + 1]),
  }));
}

function isSameDay(session: Session, otherSession: Session | undefined): boolean {
  return otherSession !== undefined && dayjs(session.startedAt).isSame(otherSession.startedAt, "day");
}
