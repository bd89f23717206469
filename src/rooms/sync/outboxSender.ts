import type { ServerSocket } from "../../api/socket";
import { waitForTimeout } from "../../audio/waitForTimeout";
import { i18n } from "../../i18n/i18n";
import { showToast } from "../../ui/toast";
import { type PendingEntry, recordSendFailure, replaceEntry, useOutbox } from "./outbox";

const FIRST_RETRY_DELAY_MS = 1000;

function findNextEntry(): PendingEntry | undefined {
  return useOutbox.getState().entries.find((entry) => entry.status === "pending");
}

/** Sends pending entries one at a time, so that they arrive in order. Returns the function that stops it. */
export function startOutboxSender(socket: ServerSocket): () => void {
  const stopController = new AbortController();
  const stopSignal = stopController.signal;
  let isSending = false;

  async function sendEntry(entry: PendingEntry): Promise<void> {
    try {
      await socket.sendMessage(entry);
    } catch (error) {
      // The device went offline or signed out, so the attempt does not count.
      if (stopSignal.aborted) return;
      const nextEntry = recordSendFailure(entry, error);
      replaceEntry(nextEntry);
      if (nextEntry.status === "failed") showToast(i18n.t("rooms.sendFailed"));
      else await waitForTimeout(FIRST_RETRY_DELAY_MS * 2 ** entry.attemptCount, stopSignal);
    }
  }

  async function sendPendingEntries(): Promise<void> {
    if (isSending) return;
    isSending = true;
    for (let entry = findNextEntry(); entry && !stopSignal.aborted; entry = findNextEntry()) await sendEntry(entry);
    isSending = false;
  }

  const unsubscribe = useOutbox.subscribe(sendPendingEntries);
  void sendPendingEntries();

  return () => {
    unsubscribe();
    stopController.abort();
  };
}
