import { i18n } from "../i18n/i18n";
import type { ListenChunk } from "./api";

/** The text that stands in the transcript for a chunk with no utterance. */
export function describeGap(status: ListenChunk["status"]): string {
  return i18n.t(status === "interrupted" ? "listen.line.interrupted" : "listen.line.untranscribed");
}
