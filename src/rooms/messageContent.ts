import type { LangCode, Profile, Schemas } from "../api/types";
import type { SpeechContent } from "../audio/audioArbiter";
import { i18n } from "../i18n/i18n";
import type { Message } from "./types";

export type TranslationState = Schemas["TranslationStatus"] | "not_needed";

/** A tombstone keeps the sequence number of a message whose sender deleted their account. */
export function isTombstone(message: Message): boolean {
  return message.senderId === null;
}

export function isFromOtherMember(message: Message, userId: string): boolean {
  return !isTombstone(message) && message.senderId !== userId;
}

/** `message.translationStatus` alone can describe the language that the reader had before a change. */
export function getTranslationState(message: Message, language: LangCode): TranslationState {
  if (isTombstone(message) || message.sourceLang === language) return "not_needed";
  if (language in message.translations) return "translated";
  return message.translationStatus === "failed" ? "failed" : "pending";
}

/** Returns the translation, or the original if the reader wrote the message or it has no translation. */
export function getMessageContent(message: Message, reader: Profile): SpeechContent {
  const translation = message.translations[reader.homeLanguage];
  if (translation === undefined || message.senderId === reader.id) {
    return { text: message.text, language: message.sourceLang };
  }
  return { text: translation, language: reader.homeLanguage, idiomNote: message.idiomNote };
}

export function formatWithSender(message: Message, reader: Profile): string {
  const { text } = getMessageContent(message, reader);
  if (message.senderId === reader.id) return i18n.t("rooms.ownMessage", { text });
  return i18n.t("rooms.messageFrom", { name: message.senderName, text });
}

/** Events arrive in any order, so a late copy must undo neither a translation nor an erasure. */
export function selectNewerVersion(cached: Message, received: Message, language: LangCode): Message {
  if (isTombstone(received)) return received;
  return isTombstone(cached) || language in cached.translations ? cached : received;
}
