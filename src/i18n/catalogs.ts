import type { LangCode } from "../api/types";
import type english from "./locales/en.json";

export type Catalog = typeof english;

/** Metro evaluates a module on its first `require`, so only the catalogs in use are parsed. */
export const CATALOG_LOADERS: Record<LangCode, () => Catalog> = {
  en: () => require("./locales/en.json"),
  nl: () => require("./locales/nl.json"),
  vi: () => require("./locales/vi.json"),
  fr: () => require("./locales/fr.json"),
  de: () => require("./locales/de.json"),
  es: () => require("./locales/es.json"),
  pt: () => require("./locales/pt.json"),
  zh: () => require("./locales/zh.json"),
  ja: () => require("./locales/ja.json"),
  ko: () => require("./locales/ko.json"),
  th: () => require("./locales/th.json"),
  id: () => require("./locales/id.json"),
  pl: () => require("./locales/pl.json"),
  ro: () => require("./locales/ro.json"),
  uk: () => require("./locales/uk.json"),
  hu: () => require("./locales/hu.json"),
  ru: () => require("./locales/ru.json"),
  bg: () => require("./locales/bg.json"),
  lv: () => require("./locales/lv.json"),
  tr: () => require("./locales/tr.json"),
  it: () => require("./locales/it.json"),
  ca: () => require("./locales/ca.json"),
  hy: () => require("./locales/hy.json"),
};
