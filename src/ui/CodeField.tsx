import { type ReactNode, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { CODE_LENGTH } from "../api/limits";
import { ErrorMessage } from "./ErrorMessage";
import { MONOSPACE_FONT } from "./fonts";
import { Text } from "./Text";
import { radius, spacing } from "./theme";
import { createThemedStyles } from "./useTheme";

type Props = TextInputProps & {
  label: string;
  /** The normalised form of `value`, which the cells show. Rewriting `value` itself doubles letters on Android. */
  code: string;
  errorMessage?: string | null;
};

/** One text field drawn as six cells, so that paste, autofill and screen readers work as in any field. */
export function CodeField({ label, code, errorMessage, ...inputProps }: Props): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : null;

  return (
    <View style={styles.container}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                index === activeIndex && styles.activeCell,
                Boolean(errorMessage) && styles.invalidCell,
              ]}
            >
              <Text variant="title" maxFontSizeMultiplier={1.6} style={MONOSPACE_FONT}>
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          autoCorrect={false}
          caretHidden
          selectionColor="transparent"
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
          {...inputProps}
        />
      </View>
      {errorMessage ? <ErrorMessage message={errorMessage} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: 20, paddingVertical: spacing.sm },
  cells: { flexDirection: "row", gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 64,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  activeCell: { borderWidth: 2, borderColor: colors.primary },
  invalidCell: { borderWidth: 2, borderColor: colors.error },
  // At opacity 0, iOS ignores touches on the field and TalkBack skips it.
  input: { opacity: 0.02, color: "transparent" },
}));
