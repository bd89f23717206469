import { useMemo } from "react";
import type { LangCode } from "../api/types";
import { getTranslator, useInterfaceLanguage } from "../i18n/i18n";
import { LANG_CODES, NATIVE_LANGUAGE_NAMES } from "../i18n/languages";
import type { SelectOption } from "../ui/Select";

/** Every language by its own name, for people who choose the language that they read. */
export const NATIVE_LANGUAGE_OPTIONS = sortOptions(
  LANG_CODES.map((value) => ({ value, label: NATIVE_LANGUAGE_NAMES[value] })),
  "en",
);

/** Every language by its name in the interface language. */
export function useLanguageOptions(): SelectOption<LangCode>[] {
  const interfaceLanguage = useInterfaceLanguage();

  return useMemo(() => {
    const t = getTranslator(interfaceLanguage);
    const options = LANG_CODES.map((value) => ({ value, label: t(`languages.${value}`) }));
    return sortOptions(options, interfaceLanguage);
  }, [interfaceLanguage]);
}

function sortOptions(options: SelectOption<LangCode>[], language: LangCode): SelectOption<LangCode>[] {
  const collator = new Intl.Collator(language);
  return options.sort((first, second) => collator.compare(first.label, second.label));
}
