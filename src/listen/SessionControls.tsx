import { router } from "expo-router";
import { MicrophoneIcon } from "phosphor-react-native/src/icons/Microphone";
import { PauseIcon } from "phosphor-react-native/src/icons/Pause";
import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import { StopIcon } from "phosphor-react-native/src/icons/Stop";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { ActionBar } from "../ui/ActionBar";
import { navigateBack } from "../ui/BackButton";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { useIsNarrowLayout } from "../ui/useIsNarrowLayout";
import { Waveform } from "../ui/Waveform";
import { closeListenSession, pauseListening, resumeListening, stopListening } from "./listenSession";
import { useListenSession } from "./listenStore";

export function LiveControls(): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const isPaused = useListenSession((state) => state.status === "paused");
  const level = useSharedValue(0);
  useEffect(() => useListenSession.subscribe(({ inputLevel }) => level.set(inputLevel)), [level]);

  return (
    <ActionBar>
      <IconButton
        label={t(isPaused ? "listen.resume" : "listen.pause")}
        icon={isPaused ? PlayIcon : PauseIcon}
        tone={isPaused ? "primary" : "neutral"}
        onPress={isPaused ? resumeListening : pauseListening}
      />
      <View style={styles.level}>
        <Waveform level={level} color={isPaused ? "outline" : "primaryText"} height={36} barWidth={isNarrow ? 3 : 6} />
      </View>
      <Button
        label={t("speech.stop")}
        icon={StopIcon}
        tone={isPaused ? "neutral" : "primary"}
        style={styles.stopButton}
        onPress={stopListening}
      />
    </ActionBar>
  );
}

export function StoppedControls({ sessionId }: { sessionId: string }): ReactNode {
  const { t } = useTranslation();
  const status = useListenSession((state) => state.status);
  const isDelayed = useListenSession((state) => state.isDelayed);

  if (status === "stopping") return <Button label={t("common.done")} isWorking={!isDelayed} onPress={navigateBack} />;
  if (status !== "saved")
    return <Button label={t("listen.startAgain")} icon={MicrophoneIcon} onPress={closeListenSession} />;
  return (
    <ActionBar>
      <Button
        label={t("listen.openInHistory")}
        style={styles.historyButton}
        onPress={() => router.replace(`/history/${sessionId}`)}
      />
      <IconButton label={t("listen.startAgain")} icon={MicrophoneIcon} onPress={closeListenSession} />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  level: { flex: 1, overflow: "hidden" },
  stopButton: { flexShrink: 1 },
  historyButton: { flex: 1 },
});
