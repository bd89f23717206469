import { i18n } from "../i18n/i18n";
import type { Session } from "./types";

/** A photo that was saved before its text was recognised has no title yet. */
export function getSessionTitle({ title, type }: Session): string {
  return title || i18n.t(`home.${type}.title`);
}

export function formatLanguages({ type, langA, langB }: Session): string {
  const source = i18n.t(`languages.${langA}`);
  if (!langB || langB === langA) return source;
  const target = i18n.t(`languages.${langB}`);
  return i18n.t(type === "conversation" ? "history.bothLanguages" : "translation.direction", { source, target });
}

/** The number of turns or pages, or the duration. A Voice session always has one turn, so it has no size. */
export function formatSize(session: Session): string | null {
  switch (session.type) {
    case "conversation":
      return i18n.t("history.turnCount", { count: session.utteranceCount });
    case "photo":
      return i18n.t("history.pageCount", { count: session.pageCount });
    case "listen":
      return formatDuration(session.durationMs);
    case "voice":
      return null;
  }
}

/** Spells out the duration, because screen readers misread "h" and "min". */
export function formatSpokenSize(session: Session): string | null {
  if (session.type !== "listen") return formatSize(session);
  return i18n.t("listen.elapsed", { count: countMinutes(session.durationMs) });
}

function formatDuration(durationMs: number): string {
  const minutes = countMinutes(durationMs);
  if (minutes < 60) return i18n.t("history.minutes", { minutes });
  return i18n.t("history.hoursAndMinutes", { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}

function countMinutes(durationMs: number): number {
  return Math.max(1, Math.round(durationMs / 60_000));
}
