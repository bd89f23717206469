import { randomUUID } from "expo-crypto";
import { type ErrorCode, getErrorCode, isTransientError } from "../../api/errors";
import { createPersistedStore } from "../../storage/createPersistedStore";
import type { Message } from "../types";

type OutgoingMessage = { clientId: string; roomId: string; text: string };
export type PendingEntry = OutgoingMessage & { status: "pending"; attemptCount: number };
export type OutboxEntry = PendingEntry | (OutgoingMessage & { status: "failed"; errorCode: ErrorCode });

const MAX_SEND_ATTEMPTS = 3;

/** The messages that the server has not confirmed, in the order in which they were written. */
export const useOutbox = createPersistedStore<{ entries: OutboxEntry[] }>("outbox", { entries: [] });

function createPendingEntry({ clientId, roomId, text }: OutgoingMessage): PendingEntry {
  return { clientId, roomId, text, status: "pending", attemptCount: 0 };
}

export function recordSendFailure({ attemptCount, ...entry }: PendingEntry, error: unknown): OutboxEntry {
  const canRetry = isTransientError(error) && attemptCount + 1 < MAX_SEND_ATTEMPTS;
  if (canRetry) return { ...entry, attemptCount: attemptCount + 1 };
  return { ...entry, status: "failed", errorCode: getErrorCode(error) };
}

/** Returns the message's `clientId`. */
export function enqueueMessage(roomId: string, text: string): string {
  const entry = createPendingEntry({ clientId: randomUUID(), roomId, text: text.trim() });
  useOutbox.setState(({ entries }) => ({ entries: [...entries, entry] }));
  return entry.clientId;
}

export function replaceEntry(replacement: OutboxEntry): void {
  useOutbox.setState(({ entries }) => ({
    entries: entries.map((entry) => (entry.clientId === replacement.clientId ? replacement : entry)),
  }));
}

/** Returns the number of entries removed. */
export function removeEntries(shouldRemove: (entry: OutboxEntry) => boolean): number {
  const { entries } = useOutbox.getState();
  const remainingEntries = entries.filter((entry) => !shouldRemove(entry));
  // Every `setState` writes to storage, and this runs for each received message.
  if (remainingEntries.length < entries.length) useOutbox.setState({ entries: remainingEntries });
  return entries.length - remainingEntries.length;
}

export function removeDeliveredEntries(messages: Message[]): void {
  removeEntries((entry) => messages.some((message) => message.clientId === entry.clientId));
}

export function retryEntry(entry: OutboxEntry): void {
  replaceEntry(createPendingEntry(entry));
}

export function discardEntry({ clientId }: OutboxEntry): void {
  removeEntries((entry) => entry.clientId === clientId);
}
