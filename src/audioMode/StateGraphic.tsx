import { CameraView } from "expo-camera";
import { HandTapIcon } from "phosphor-react-native/src/icons/HandTap";
import { HourglassMediumIcon } from "phosphor-react-native/src/icons/HourglassMedium";
import { SpeakerHighIcon } from "phosphor-react-native/src/icons/SpeakerHigh";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";
import { Icon } from "../ui/Icon";
import { radius } from "../ui/theme";
import { createThemedStyles } from "../ui/useTheme";
import { Waveform } from "../ui/Waveform";
import type { StepState } from "./dialogue/dialogue";
import type { CameraProps } from "./useDialogueCamera";

type Props = { state: StepState; level: SharedValue<number>; cameraProps: CameraProps | null };

const MAX_SIZE = 276;
const WINDOW_HEIGHT_RATIO = 0.33;

export function StateGraphic({ state, level, cameraProps }: Props): ReactNode {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const size = Math.min(MAX_SIZE, (height * WINDOW_HEIGHT_RATIO) / fontScale);

  if (cameraProps) {
    return (
      <View style={[styles.viewfinder, { height: size }]}>
        <CameraView {...cameraProps} style={StyleSheet.absoluteFill} />
      </View>
    );
  }
  if (state === "listening")
    return <Waveform level={level} color="onPrimary" height={size * 0.6} barWidth={size * 0.04} />;
  if (state === "speaking") return <Icon icon={SpeakerHighIcon} color="onSecondary" size={size * 0.5} />;

  const isWorking = state === "working";
  return (
    <View style={[styles.rings, { width: size, height: size }]}>
      <View style={[styles.circle, styles.outerRing]} />
      <View style={[styles.circle, styles.innerRing]} />
      <View style={[styles.circle, styles.disc, isWorking && styles.workingDisc]} />
      <Icon
        icon={isWorking ? HourglassMediumIcon : HandTapIcon}
        color={isWorking ? "primaryText" : "onPrimary"}
        size={size * 0.35}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewfinder: {
    aspectRatio: 3 / 4,
    overflow: "hidden",
    borderRadius: radius.card,
    backgroundColor: colors.control,
    pointerEvents: "none",
  },
  rings: { alignItems: "center", justifyContent: "center" },
  circle: { position: "absolute", borderRadius: radius.full, backgroundColor: colors.primary },
  outerRing: { width: "100%", height: "100%", opacity: 0.07 },
  innerRing: { width: "86%", height: "86%", opacity: 0.15 },
  disc: { width: "72%", height: "72%" },
  workingDisc: { backgroundColor: colors.primaryContainer },
}));
