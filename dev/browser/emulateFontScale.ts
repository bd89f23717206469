import type { ReactNode, Ref } from "react";
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from "react-native";

type RenderText = (props: TextProps, ref: Ref<unknown>) => ReactNode;

/** Applies a phone's text size setting, which react-native-web lacks. Call it before the first render. */
export function emulateFontScale(fontScale: number): void {
  Object.assign(Dimensions.get("window"), { fontScale });
  Dimensions.addEventListener("change", ({ window }) => Object.assign(window, { fontScale }));

  // In react-native-web both are `forwardRef` components, whose function is their `render` property.
  for (const component of [Text, TextInput]) {
    const renderText: RenderText = Reflect.get(component, "render");
    const renderScaledText: RenderText = (props, ref) => renderText(scaleTextProps(props, fontScale), ref);
    Object.assign(component, { render: renderScaledText });
  }
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;

  const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten([props.style]);
  const scaledStyle = {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
  return { ...props, style: [props.style, scaledStyle] };
}
