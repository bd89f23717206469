import { CATALOG_LOADERS } from "./catalogs";
import { i18n } from "./i18n";
import { LANG_CODES } from "./languages";

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenCatalog(node, prefix = "") {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenCatalog(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text) {
  return [...new Set(text.match(/{{.*?}}|<.*?>/g))].sort();
}

const englishTexts = new Map(flattenCatalog(CATALOG_LOADERS.en()));

function getEnglishText(key) {
  return englishTexts.get(key.replace(PLURAL_SUFFIX, "_other")) ?? "";
}

it("loads only the interface language at start-up", () => {
  expect(LANG_CODES.filter((language) => i18n.hasResourceBundle(language, "translation"))).toEqual(["en"]);
});

describe.each(LANG_CODES.filter((language) => language !== "en"))("the %s catalog", (language) => {
  const entries = flattenCatalog(CATALOG_LOADERS[language]());

  it("has the English keys, with its own plural forms", () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

    expect(entries.map(([key]) => key).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it("keeps every placeholder", () => {
    expect(entries.map(([key, text]) => [key, ...listPlaceholders(text)])).toEqual(
      entries.map(([key]) => [key, ...listPlaceholders(getEnglishText(key))]),
    );
  });

  it("has no empty text", () => {
    expect(entries.filter(([, text]) => text.trim() === "")).toEqual([]);
  });

  it("has no sentence left in English", () => {
    expect(entries.filter(([key, text]) => /\w+ \w+ \w+/.test(text) && text === getEnglishText(key))).toEqual([]);
  });
});
