import { sendRequest, sendUpload } from "../api/client";
import { queryClient } from "../api/queryClient";
import type { LangCode, Schemas } from "../api/types";
import type { Clip } from "../audio/clipRecorder";

export type TurnInput = { text: string; clip?: undefined } | { clip: Clip; text?: undefined };
/** Sending the same `id` again returns the first utterance, so a retry never creates a second one. */
export type TurnRequest = Omit<Schemas["TurnRequest"], "text" | "audio"> & TurnInput;
export type TurnResult = Schemas["TurnResult"];

/** The prefix of History's queries. */
export const SESSIONS_QUERY_KEY = ["sessions"];

export function translateTurn({ clip, ...fields }: TurnRequest, signal?: AbortSignal): Promise<TurnResult> {
  const url = "/utterances";
  if (clip) return sendUpload({ url, fields, files: { audio: clip }, signal });
  return sendRequest({ method: "POST", url, data: fields, signal });
}

/** Without `language`, the speech model detects it. */
export async function transcribeClip(clip: Clip, language?: LangCode, signal?: AbortSignal): Promise<string> {
  const upload = { url: "/transcriptions", fields: { language }, files: { audio: clip }, signal };
  return (await sendUpload<Schemas["Transcription"]>(upload)).text;
}

export async function saveSession(sessionId: string): Promise<void> {
  await sendRequest({ method: "POST", url: `/sessions/${sessionId}/save` });
  void queryClient.invalidateQueries({ queryKey: SESSIONS_QUERY_KEY });
}
