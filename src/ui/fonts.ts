import { AtkinsonHyperlegibleMono_600SemiBold } from "@expo-google-fonts/atkinson-hyperlegible-mono/600SemiBold";
import { AtkinsonHyperlegibleNext_400Regular } from "@expo-google-fonts/atkinson-hyperlegible-next/400Regular";
import { AtkinsonHyperlegibleNext_600SemiBold } from "@expo-google-fonts/atkinson-hyperlegible-next/600SemiBold";
import { AtkinsonHyperlegibleNext_700Bold } from "@expo-google-fonts/atkinson-hyperlegible-next/700Bold";
import { loadAsync } from "expo-font";
import type { TextStyle } from "react-native";
import type { LangCode } from "../api/types";
import type { FontWeight } from "./theme";

export const MONOSPACE_FONT: TextStyle = { fontFamily: "AtkinsonMono", fontWeight: "normal" };

const FONT_FAMILIES = { regular: "AtkinsonRegular", semibold: "AtkinsonSemiBold", bold: "AtkinsonBold" };
const SYSTEM_FONT_WEIGHTS = { regular: "400", semibold: "600", bold: "700" } as const;
/** Atkinson Hyperlegible lacks letters of these languages, and a per-letter fallback would mix two fonts in a word. */
const SYSTEM_FONT_LANGUAGES: LangCode[] = ["vi", "ru", "uk", "bg", "hy", "th", "zh", "ja", "ko"];

export function loadFonts(): Promise<void> {
  return loadAsync({
    AtkinsonRegular: AtkinsonHyperlegibleNext_400Regular,
    AtkinsonSemiBold: AtkinsonHyperlegibleNext_600SemiBold,
    AtkinsonBold: AtkinsonHyperlegibleNext_700Bold,
    AtkinsonMono: AtkinsonHyperlegibleMono_600SemiBold,
  });
}

export function getFontStyle(language: LangCode, weight: FontWeight): TextStyle {
  if (SYSTEM_FONT_LANGUAGES.includes(language)) return { fontWeight: SYSTEM_FONT_WEIGHTS[weight] };
  return { fontFamily: FONT_FAMILIES[weight] };
}
