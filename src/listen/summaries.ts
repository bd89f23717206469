import { getToken } from "../api/account";
import { waitForTimeout } from "../audio/waitForTimeout";
import { i18n } from "../i18n/i18n";
import { fetchSession, type ListenSession } from "./api";
import { isLiveStatus, type ListenStatus, useListenSession } from "./listenStore";

export const SUMMARY_INTERVAL_SECONDS = 60;
const POLL_INTERVAL_MS = 2000;
const MAX_POLL_COUNT = 90;

const newestRequestBySessionId = new Map<string, Promise<ListenSession>>();

/** Stores the answer to `request`, and polls while its summary is pending. A failure keeps the previous summary. */
export async function pollSummary(sessionId: string, request: Promise<ListenSession>): Promise<void> {
  const token = getToken();
  newestRequestBySessionId.set(sessionId, request);
  const isNewestRequest = (): boolean => newestRequestBySessionId.get(sessionId) === request;

  function updateSession(changes: Partial<ListenSession>): void {
    const { session } = useListenSession.getState();
    if (session?.id === sessionId && isNewestRequest())
      useListenSession.setState({ session: { ...session, ...changes } });
  }

  try {
    let session = await request;
    for (let pollCount = 0; session.summaryStatus === "pending"; pollCount++) {
      if (pollCount === MAX_POLL_COUNT) throw new Error(`summary is pending after MAX_POLL_COUNT=${MAX_POLL_COUNT}`);
      updateSession(session);
      await waitForTimeout(POLL_INTERVAL_MS);
      if (!isNewestRequest() || token !== getToken()) return;
      session = await fetchSession(sessionId);
    }
    updateSession(session);
  } catch {
    updateSession({ summaryStatus: "failed" });
  } finally {
    if (isNewestRequest()) newestRequestBySessionId.delete(sessionId);
  }
}

/** The newest window's summary. A stopped session has no last minute, only its overview. */
export function getLastMinuteSummary(session: ListenSession, status: ListenStatus): string | undefined {
  return isLiveStatus(status) ? session.latestSummary?.text : undefined;
}

export function buildSpokenSummary(session: ListenSession, status: ListenStatus): string {
  const lastMinute = getLastMinuteSummary(session, status);
  const overview = session.overview || i18n.t("listen.noSummary");
  return lastMinute ? i18n.t("listen.spokenSummary", { lastMinute, overview }) : overview;
}
