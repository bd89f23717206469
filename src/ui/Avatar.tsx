import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "./Text";
import { type Tone, tones } from "./theme";
import { useColors } from "./useTheme";

type Props = { name: string; kind?: "person" | "room"; size?: number };

const AVATAR_TONES: Tone[] = ["secondarySoft", "primarySoft", "warning"];

/** A person is a circle with one initial, and a room is a rounded square with two. */
export function Avatar({ name, kind = "person", size = 40 }: Props): ReactNode {
  const colors = useColors();
  const { background, foreground } = tones[selectTone(name)];
  const isRoom = kind === "room";
  const shape = { width: size, height: size, borderRadius: isRoom ? size / 3 : size / 2 };

  return (
    <View aria-hidden style={[styles.avatar, shape, { backgroundColor: colors[background] }]}>
      <Text variant={isRoom ? "heading" : "body"} weight="bold" color={foreground} allowFontScaling={false}>
        {isRoom ? getRoomInitials(name) : getInitial(name)}
      </Text>
    </View>
  );
}

function selectTone(name: string): Tone {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? "primarySoft";
}

function getInitial([initial = ""]: string): string {
  return initial.toUpperCase();
}

function getRoomInitials(name: string): string {
  const [, secondWord] = name.split(/\s+/);
  const [, secondCharacter = ""] = name;
  return getInitial(name) + (secondWord ? getInitial(secondWord) : secondCharacter);
}

const styles = StyleSheet.create({ avatar: { alignItems: "center", justifyContent: "center" } });
