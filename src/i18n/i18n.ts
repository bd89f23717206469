import "intl-pluralrules";
import { getLocales } from "expo-localization";
import { createInstance, type TFunction } from "i18next";
import { initReactI18next, useTranslation } from "react-i18next";
import { getErrorCode } from "../api/errors";
import type { LangCode } from "../api/types";
import { type Catalog, CATALOG_LOADERS } from "./catalogs";
import { getLanguageSubtag, isLangCode } from "./languages";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Catalog };
  }
}

const NAMESPACE = "translation";
const DEFAULT_LANGUAGE = "en";

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {},
  lng: DEFAULT_LANGUAGE,
  fallbackLng: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});

function loadCatalog(language: LangCode): void {
  if (i18n.hasResourceBundle(language, NAMESPACE)) return;
  i18n.addResourceBundle(language, NAMESPACE, CATALOG_LOADERS[language]());
}

/** Returns a `t` function for text addressed to someone who does not read the interface language. */
export function getTranslator(language: LangCode): TFunction {
  loadCatalog(language);
  return i18n.getFixedT(language);
}

export function setInterfaceLanguage(language: LangCode): void {
  loadCatalog(language);
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

export function getInterfaceLanguage(): LangCode {
  return isLangCode(i18n.language) ? i18n.language : DEFAULT_LANGUAGE;
}

export function useInterfaceLanguage(): LangCode {
  useTranslation();
  return getInterfaceLanguage();
}

export function getDeviceLanguage(): LangCode {
  const preferredLanguages = getLocales().map((locale) => getLanguageSubtag(locale.languageTag));
  return preferredLanguages.find(isLangCode) ?? DEFAULT_LANGUAGE;
}

export function getErrorMessage(error: unknown, t: TFunction = i18n.t): string {
  // A newer server can send a code that this release has no text for.
  return t([`errors.${getErrorCode(error)}`, "errors.unknown"]);
}
