import { waitForTimeout } from "../audio/waitForTimeout";
import { i18n } from "../i18n/i18n";
import { fetchSession, type ListenSession } from "./api";
import { isCurrentSession, isLiveStatus, type ListenStatus, useListenSession } from "./listenStore";

export const SUMMARY_INTERVAL_SECONDS = 60;
export const SUMMARY_POLL_INTERVAL_MS = 2000;

let newestRequestNumber = 0;

/** Stores the answer to `request`, and polls while its summary is pending. A failure keeps the previous summary. */
export async function pollSummary(sessionId: string, request: Promise<ListenSession>): Promise<void> {
  const requestNumber = ++newestRequestNumber;
  const isSuperseded = (): boolean => requestNumber !== newestRequestNumber || !isCurrentSession(sessionId);

  try {
    let session = await request;
    while (!isSuperseded()) {
      useListenSession.setState({ session });
      if (session.summaryStatus !== "pending") return;
      await waitForTimeout(SUMMARY_POLL_INTERVAL_MS);
      if (!isSuperseded()) session = await fetchSession(sessionId);
    }
  } catch {
    if (isSuperseded()) return;
    useListenSession.setState(({ session }) => ({ session: session && { ...session, summaryStatus: "failed" } }));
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
