import type { LangCode } from "../api/types";

/** Each language's name for itself. */
export const NATIVE_LANGUAGE_NAMES: Record<LangCode, string> = {
  en: "English",
  nl: "Nederlands",
  vi: "Tiếng Việt",
  fr: "Français",
  de: "Deutsch",
  es: "Español",
  pt: "Português",
  zh: "中文",
  ja: "日本語",
  ko: "한국어",
  th: "ไทย",
  id: "Bahasa Indonesia",
  pl: "Polski",
  ro: "Română",
  uk: "Українська",
  hu: "Magyar",
  ru: "Русский",
  bg: "Български",
  lv: "Latviešu",
  tr: "Türkçe",
  it: "Italiano",
  ca: "Català",
  hy: "Հայերեն",
};

export function isLangCode(code: string): code is LangCode {
  return Object.hasOwn(NATIVE_LANGUAGE_NAMES, code);
}

export const LANG_CODES = Object.keys(NATIVE_LANGUAGE_NAMES).filter(isLangCode);

/** Returns the language subtag of a locale tag such as `pt-BR`. */
export function getLanguageSubtag(localeTag: string): string {
  const [subtag = ""] = localeTag.toLowerCase().split(/[-_]/);
  // Android reports Indonesian by its withdrawn ISO 639 code.
  return subtag === "in" ? "id" : subtag;
}
