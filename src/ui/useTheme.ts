import { StyleSheet, useColorScheme as useSystemColorScheme } from "react-native";
import { usePreferences } from "../storage/preferences";
import { type Colors, type ColorScheme, palettes } from "./theme";

export function useColorScheme(): ColorScheme {
  const appearance = usePreferences((preferences) => preferences.appearance);
  const systemColorScheme = useSystemColorScheme() === "dark" ? "dark" : "light";
  return appearance === "system" ? systemColorScheme : appearance;
}

export function useColors(): Colors {
  return palettes[useColorScheme()];
}

/** Builds the light and the dark style sheet once, and returns a hook that selects between them. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(palettes.light)),
    dark: StyleSheet.create(buildStyles(palettes.dark)),
  };
  return function useStyles() {
    return styleSheets[useColorScheme()];
  };
}
