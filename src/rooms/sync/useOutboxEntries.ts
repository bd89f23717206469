import { useShallow } from "zustand/react/shallow";
import { type OutboxEntry, useOutbox } from "./outbox";

export function useOutboxEntries(roomId: string): OutboxEntry[] {
  return useOutbox(useShallow(({ entries }) => entries.filter((entry) => entry.roomId === roomId)));
}
