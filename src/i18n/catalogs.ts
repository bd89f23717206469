import type { LangCode } from "../api/types";
import audioMode from "./locales/en.audioMode.json";
import history from "./locales/en.history.json";
import core from "./locales/en.json";
import listen from "./locales/en.listen.json";
import photo from "./locales/en.photo.json";
import rooms from "./locales/en.rooms.json";
import settings from "./locales/en.settings.json";

const english = { ...core, rooms, photo, listen, history, settings, audioMode };

export type Catalog = typeof english;

export const CATALOG_LOADERS: Record<LangCode, () => Catalog> = {
  en: () => english,
  nl: () => english,
  vi: () => ({
    ...english,
    conversation: { ...core.conversation, speakOwnLanguage: "Nói tiếng Việt", typeInOwnLanguage: "Nhập tiếng Việt" },
  }),
  fr: () => english,
  de: () => english,
  es: () => english,
  pt: () => english,
  zh: () => english,
  ja: () => english,
  ko: () => english,
  th: () => english,
  id: () => english,
  pl: () => english,
  ro: () => english,
  uk: () => english,
  hu: () => english,
  ru: () => english,
  bg: () => english,
  lv: () => english,
  tr: () => english,
  it: () => english,
  ca: () => english,
  hy: () => english,
};
