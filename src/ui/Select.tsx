import { Picker } from "@react-native-picker/picker";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import type { LangCode } from "../api/types";
import { Button } from "./Button";
import { Pressable } from "./Pressable";
import { Sheet } from "./Sheet";
import { MIN_TARGET_SIZE } from "./theme";
import { useColors } from "./useTheme";

export type SelectOption<Value extends string> = { value: Value; label: string; language?: LangCode };

type Choice<Value extends string> = {
  label: string;
  value: Value;
  options: SelectOption<Value>[];
  onChange: (value: Value) => void;
};

type Props<Value extends string> = Choice<Value> & { style?: StyleProp<ViewStyle>; children: ReactNode };

/** Makes `children` open the platform's picker: a wheel in a sheet on iOS, and a dialog on Android. */
export function Select<Value extends string>(props: Props<Value>): ReactNode {
  return Platform.OS === "ios" ? <WheelSelect {...props} /> : <DialogSelect {...props} />;
}

function DialogSelect<Value extends string>({ style, children, ...choice }: Props<Value>): ReactNode {
  return (
    <View style={[styles.trigger, style]}>
      <View aria-hidden>{children}</View>
      <Picker
        accessibilityLabel={getAccessibleName(choice)}
        prompt={choice.label}
        selectedValue={choice.value}
        onValueChange={(value) => choice.onChange(value)}
        style={[StyleSheet.absoluteFill, styles.overlay]}
      >
        {choice.options.map(renderOption)}
      </Picker>
    </View>
  );
}

function WheelSelect<Value extends string>({ style, children, ...choice }: Props<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function confirmValue(value: Value): void {
    setIsOpen(false);
    choice.onChange(value);
  }

  return (
    <>
      <Pressable aria-label={getAccessibleName(choice)} onPress={() => setIsOpen(true)} style={[styles.trigger, style]}>
        {children}
      </Pressable>
      {isOpen && (
        <Sheet title={choice.label} isContentDraggable={false} onClose={() => setIsOpen(false)}>
          <Wheel {...choice} onChange={confirmValue} />
        </Sheet>
      )}
    </>
  );
}

// The wheel reports every value that it rests on, so the choice applies only after Done.
function Wheel<Value extends string>({ label, value, options, onChange }: Choice<Value>): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [draftValue, setDraftValue] = useState(value);

  return (
    <>
      <Picker
        accessibilityLabel={label}
        selectedValue={draftValue}
        onValueChange={setDraftValue}
        itemStyle={{ color: colors.text }}
      >
        {options.map(renderOption)}
      </Picker>
      <Button label={t("common.done")} onPress={() => onChange(draftValue)} />
    </>
  );
}

function renderOption({ value, label }: SelectOption<string>): ReactNode {
  return <Picker.Item key={value} value={value} label={label} />;
}

function getAccessibleName<Value extends string>({ label, value, options }: Choice<Value>): string {
  return `${label}: ${options.find((option) => option.value === value)?.label ?? ""}`;
}

const styles = StyleSheet.create({
  trigger: { minHeight: MIN_TARGET_SIZE, justifyContent: "center" },
  // TalkBack skips a view whose opacity is 0.
  overlay: { width: "100%", height: "100%", opacity: 0.01 },
});
