/** Shows and announces what the upload queue achieves. */
import { queryClient } from "../api/queryClient";
import { announceImmediately } from "../audio/audioArbiter";
import { getErrorMessage, i18n } from "../i18n/i18n";
import { SESSIONS_QUERY_KEY } from "../translation/api";
import { showToast } from "../ui/toast";
import type { ListenChunk, ListenSession } from "./api";
import { isCurrentSession, isLiveStatus, useListenSession } from "./listenStore";
import { pollSummary } from "./summaries";

export function handleChunkStored(sessionId: string, chunk: ListenChunk): void {
  if (!isCurrentSession(sessionId)) return;
  const { lines } = useListenSession.getState();
  useListenSession.setState({ lines: chunk.status === "silent" ? lines : [...lines, chunk], uploadError: null });
}

export function handleSessionFinished(session: ListenSession): void {
  const isSaved = session.state === "saved";
  if (isCurrentSession(session.id)) useListenSession.setState({ status: isSaved ? "saved" : "empty", session });
  else showToast(i18n.t(isSaved ? "translation.savedToHistory" : "listen.nothingHeard"));

  refreshHistory();
  // The final summary can arrive after the user has gone on to History.
  void pollSummary(session.id, Promise.resolve(session)).then(refreshHistory);
}

export function handleSessionRejected(sessionId: string, uploadError: unknown): void {
  if (isCurrentSession(sessionId)) useListenSession.setState({ status: "failed", uploadError });
}

export function handleUploadDelayed(uploadError: unknown): void {
  const { status, isDelayed } = useListenSession.getState();
  useListenSession.setState({ isDelayed: true, uploadError });
  if (!isDelayed && isLiveStatus(status)) announceImmediately(describeDelay(uploadError));
}

export function handleQueueEmptied(): void {
  const { status, isDelayed } = useListenSession.getState();
  useListenSession.setState({ isDelayed: false });
  if (isDelayed && isLiveStatus(status)) announceImmediately(i18n.t("listen.caughtUp"));
}

export function describeDelay(uploadError: unknown): string {
  const delayNotice = i18n.t("listen.delayed");
  return uploadError ? `${getErrorMessage(uploadError)}\n${delayNotice}` : delayNotice;
}

function refreshHistory(): void {
  void queryClient.invalidateQueries({ queryKey: SESSIONS_QUERY_KEY });
}
