import type { Utterance } from "../api/types";
import type { SpeechContent } from "../audio/audioArbiter";
import { formatElapsedTime } from "../i18n/dates";
import { describeGap } from "../listen/describeGap";
import { formatScanText } from "../photo/scans";
import { getSpokenTranslation } from "../translation/getSpokenTranslation";
import type { SessionDetail } from "./types";

function listUtterances({ utterances, listenChunks }: SessionDetail): Utterance[] {
  return [...utterances, ...listenChunks.flatMap((chunk) => chunk.utterance ?? [])];
}

/** The summary, if any, then each translation. A photo is read by its own viewer. */
export function listSpokenPassages(session: SessionDetail): SpeechContent[] {
  const summaryPassages = session.summary ? [{ text: session.summary, language: session.langB ?? session.langA }] : [];
  return [...summaryPassages, ...listUtterances(session).map(getSpokenTranslation)];
}

export function listSearchableTexts(session: SessionDetail): (string | null)[] {
  return [
    session.title,
    session.summary,
    ...listUtterances(session).flatMap((utterance) => [utterance.sourceText, utterance.translatedText]),
    ...session.scans.flatMap((scan) => scan.blocks).flatMap((block) => [block.text, block.translated]),
  ];
}

/** The session as plain text, to share. */
export function formatSessionText(session: SessionDetail): string {
  const paragraphs = [
    session.title,
    session.summary,
    ...session.utterances.map(formatUtterance),
    ...session.listenChunks.map(formatListenChunk),
    ...session.scans.map(formatScanText),
  ];
  return paragraphs.filter(Boolean).join("\n\n");
}

function formatUtterance({ sourceText, translatedText, idiomNote }: Utterance): string {
  return [sourceText, translatedText !== sourceText && translatedText, idiomNote].filter(Boolean).join("\n");
}

function formatListenChunk({ offsetMs, status, utterance }: SessionDetail["listenChunks"][number]): string {
  return `${formatElapsedTime(offsetMs)}\n${utterance ? formatUtterance(utterance) : `[${describeGap(status)}]`}`;
}
