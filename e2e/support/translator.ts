import { createInstance, type TFunction } from "i18next";
import type { LangCode } from "../../src/api/types";
import { CATALOG_LOADERS } from "../../src/i18n/catalogs";

export function createTranslator(language: LangCode): TFunction {
  const i18n = createInstance();
  const resources = { [language]: { translation: CATALOG_LOADERS[language]() } };
  void i18n.init({ resources, lng: language, interpolation: { escapeValue: false } });
  return i18n.t;
}
