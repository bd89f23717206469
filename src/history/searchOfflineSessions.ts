import { removeAccents } from "../i18n/removeAccents";
import { readOfflineSession, useOfflineSessions } from "./offlineSessions";
import { listSearchableTexts } from "./sessionContent";
import type { Session } from "./types";

/** Matches as the server does: every word of `search` occurs in the title or the text, ignoring case and accents. */
export async function searchOfflineSessions(search: string): Promise<Session[]> {
  const terms = foldText(search).split(/\s+/).filter(Boolean);
  const matches: Session[] = [];
  for (const session of useOfflineSessions.getState().sessions) {
    if (terms.length === 0 || (await containsTerms(session.id, terms))) matches.push(session);
  }
  return matches.sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt));
}

async function containsTerms(sessionId: string, terms: string[]): Promise<boolean> {
  const detail = await readOfflineSession(sessionId);
  const text = detail ? foldText(listSearchableTexts(detail).join("\n")) : "";
  return terms.every((term) => text.includes(term));
}

function foldText(text: string): string {
  return removeAccents(text.toLowerCase());
}
