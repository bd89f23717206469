/** The device's copies of saved sessions: one directory each, and a list of those that are complete. */
import type { PhotoScan } from "../photo/scans";
import { getServices } from "../services/services";
import { createPersistedStore } from "../storage/createPersistedStore";
import { fetchAllSessions, fetchImage, fetchSessionDetail } from "./api";
import type { Session, SessionDetail } from "./types";

export const useOfflineSessions = createPersistedStore<{ sessions: Session[] }>("offlineSessions", { sessions: [] });

function getDirectoryPath(sessionId: string): string {
  return `history/${sessionId}`;
}

function getDetailPath(sessionId: string): string {
  return `${getDirectoryPath(sessionId)}/session.json`;
}

export function getImagePath(scan: PhotoScan): string {
  return `${getDirectoryPath(scan.sessionId)}/${scan.id}-${scan.rotationDegrees}.jpg`;
}

function findOfflineSession(sessionId: string): Session | undefined {
  return useOfflineSessions.getState().sessions.find(({ id }) => id === sessionId);
}

function listOtherSessions(sessionId: string): Session[] {
  return useOfflineSessions.getState().sessions.filter(({ id }) => id !== sessionId);
}

export async function readOfflineSession(sessionId: string): Promise<SessionDetail | null> {
  const json = findOfflineSession(sessionId) && (await getServices().files.readText(getDetailPath(sessionId)));
  return json ? JSON.parse(json) : null;
}

export async function downloadSession(sessionId: string, signal: AbortSignal): Promise<SessionDetail> {
  const { files } = getServices();
  const detail = await fetchSessionDetail(sessionId, signal);
  const { summary, utterances, listenChunks, summaryChunks, scans, ...session } = detail;

  for (const scan of scans) {
    const path = getImagePath(scan);
    if (!(await files.getUri(path))) await files.writeFile(path, await fetchImage(scan.imageUri, signal));
  }
  await files.writeFile(getDetailPath(sessionId), JSON.stringify(detail));
  // Signing out aborts the download, and the next account must not inherit its entry.
  if (!signal.aborted) useOfflineSessions.setState({ sessions: [session, ...listOtherSessions(sessionId)] });
  return detail;
}

export async function deleteOfflineSession(sessionId: string): Promise<void> {
  await getServices().files.deleteDirectory(getDirectoryPath(sessionId));
  useOfflineSessions.setState({ sessions: listOtherSessions(sessionId) });
}

/** Makes the device's copies match the server's saved sessions. */
export async function syncOfflineSessions(signal: AbortSignal): Promise<void> {
  // Read before the request, so that a session saved during it is not taken for a deleted one.
  const offlineIds = useOfflineSessions.getState().sessions.map(({ id }) => id);
  const sessions = await fetchAllSessions(signal);
  const savedIds = new Set(sessions.map(({ id }) => id));

  await Promise.all(offlineIds.filter((id) => !savedIds.has(id)).map(deleteOfflineSession));

  // One failed download must not hold up the others, but it leaves the sync stale so that it runs again.
  const errors: unknown[] = [];
  for (const { id, updatedAt } of sessions) {
    if (findOfflineSession(id)?.updatedAt === updatedAt) continue;
    await downloadSession(id, signal).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}
