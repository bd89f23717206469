import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { type ReactNode, use, useState } from "react";
import { TextInput, type TextInputProps, View, type ViewStyle } from "react-native";
import { countCharacters } from "../api/limits";
import type { LangCode } from "../api/types";
import { useInterfaceLanguage } from "../i18n/i18n";
import { ErrorMessage } from "./ErrorMessage";
import { getFontStyle } from "./fonts";
import { Icon, type IconComponent, type IconWeight } from "./Icon";
import { SheetStateContext } from "./Sheet";
import { Text } from "./Text";
import { type Colors, radius, spacing, typography } from "./theme";
import { createThemedStyles, useColors } from "./useTheme";

type Props = Omit<TextInputProps, "onFocus" | "onBlur" | "maxLength"> & {
  label: string;
  value: string;
  isLabelVisible?: boolean;
  icon?: IconComponent;
  iconWeight?: IconWeight;
  /** Shows a counter. Longer text stays in the field, so a paste loses nothing. */
  characterLimit?: number;
  errorMessage?: string | null;
  language?: LangCode;
};

export function getFieldSurface(colors: Colors): ViewStyle {
  return {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  };
}

export function TextField({
  label,
  isLabelVisible = true,
  icon,
  iconWeight,
  characterLimit,
  errorMessage,
  language,
  autoFocus = false,
  style,
  ...inputProps
}: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const interfaceLanguage = useInterfaceLanguage();
  const [isFocused, setIsFocused] = useState(false);
  const sheetState = use(SheetStateContext);
  // Focusing a field while its sheet slides in would scroll the sheet, so the field remounts once it is open.
  const shouldFocus = autoFocus && sheetState !== "opening";
  // A sheet moves above the keyboard only for its own input component.
  const Input = sheetState ? BottomSheetTextInput : TextInput;

  return (
    <View style={[styles.container, inputProps.multiline && styles.multilineContainer]}>
      {isLabelVisible && (
        <Text aria-hidden weight="semibold">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.field,
          inputProps.multiline && styles.multilineField,
          isFocused && styles.focusedField,
          Boolean(errorMessage) && styles.invalidField,
        ]}
      >
        {icon && <Icon icon={icon} weight={iconWeight} color="textSecondary" />}
        <Input
          key={String(shouldFocus)}
          autoFocus={shouldFocus}
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            getFontStyle(language ?? interfaceLanguage, "regular"),
            styles.input,
            inputProps.multiline && styles.multilineInput,
            style,
          ]}
          {...inputProps}
        />
        {characterLimit !== undefined && <CharacterCounter text={inputProps.value} limit={characterLimit} />}
      </View>
      {errorMessage ? <ErrorMessage message={errorMessage} /> : null}
    </View>
  );
}

function CharacterCounter({ text, limit }: { text: string; limit: number }): ReactNode {
  const styles = useStyles();
  const characterCount = countCharacters(text);

  return (
    <Text aria-hidden variant="small" color={characterCount > limit ? "error" : "textSecondary"} style={styles.counter}>
      {characterCount}/{limit}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.sm },
  multilineContainer: { flexGrow: 1 },
  field: getFieldSurface(colors),
  multilineField: {
    flexGrow: 1,
    flexDirection: "column",
    alignItems: "stretch",
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  focusedField: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  invalidField: { borderColor: colors.error, boxShadow: `inset 0 0 0 1px ${colors.error}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 54,
    padding: 0,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The field's border shows the focus.
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multilineInput: { minHeight: 88, fontSize: typography.heading.fontSize, textAlignVertical: "top" },
  counter: { textAlign: "right" },
}));
