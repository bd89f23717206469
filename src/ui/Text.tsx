import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import type { LangCode } from "../api/types";
import { useInterfaceLanguage } from "../i18n/i18n";
import { getFontStyle } from "./fonts";
import { type ColorName, type FontWeight, type TextVariant, typography } from "./theme";
import { useColors } from "./useTheme";

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  /** Selects the font and the screen reader's voice. Defaults to the interface language. */
  language?: LangCode;
};

/** Thai stacks vowel and tone marks, which a tighter line clips. */
const THAI_LINE_HEIGHT_RATIO = 1.5;
/** As in the system's own apps, the text size setting enlarges titles less than body text, so their words still fit. */
const MAX_SCALED_FONT_SIZE = 42;

export function Text({ variant = "body", color = "text", weight, language, style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  const interfaceLanguage = useInterfaceLanguage();
  const textLanguage = language ?? interfaceLanguage;
  const { fontSize, lineHeight, weight: variantWeight } = typography[variant];

  return (
    <NativeText
      accessibilityLanguage={textLanguage}
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / fontSize}
      style={[
        getFontStyle(textLanguage, weight ?? variantWeight),
        {
          color: colors[color],
          fontSize,
          lineHeight: textLanguage === "th" ? fontSize * THAI_LINE_HEIGHT_RATIO : lineHeight,
        },
        style,
      ]}
      {...props}
    />
  );
}
