import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { useClipRecorder } from "../audio/ClipRecorderProvider";
import { runExit } from "./commands/exit";
import type { StepView } from "./dialogue/dialogue";
import { sayPrompt } from "./dialogue/speaking";
import { createStepRunner, type StepRunner } from "./dialogue/stepRunner";
import { greetUser } from "./greetUser";
import { resolvePromptLanguage } from "./promptLanguage";
import { runAudioMode, type Task } from "./runAudioMode";
import { type CameraProps, useDialogueCamera } from "./useDialogueCamera";

type AudioMode = {
  view: StepView;
  level: SharedValue<number>;
  cameraProps: CameraProps | null;
  handleTap: () => void;
  /** Stops the current command, or exits when there is none. */
  handleEscape: () => void;
  exitAudioMode: () => void;
};

/** Keeps the waveform recognizable in silence. */
const MIN_WAVEFORM_LEVEL = 0.3;

/** Runs the dialogue while the screen has focus. */
export function useAudioMode(): AudioMode {
  const [view, setView] = useState<StepView>({ state: "speaking" });
  const { camera, cameraProps } = useDialogueCamera();
  const recorder = useClipRecorder();
  const level = useSharedValue(MIN_WAVEFORM_LEVEL);
  const [devices] = useState({
    camera,
    recorder,
    showLevel: (inputLevel: number) => level.set(Math.max(MIN_WAVEFORM_LEVEL, inputLevel)),
  });
  const runnerRef = useRef<StepRunner | null>(null);
  const dialogueEndRef = useRef(Promise.resolve());

  const startDialogue = useCallback(
    (firstTask: Task) => {
      runnerRef.current?.endDialogue();
      runnerRef.current = createStepRunner(setView);
      const { runStep } = runnerRef.current;
      // The previous dialogue first has to release the microphone and the camera.
      dialogueEndRef.current = dialogueEndRef.current.finally(async () => {
        const language = await resolvePromptLanguage();
        await runAudioMode({ ...devices, runStep, language, lastPassages: [], currentRoomId: null }, firstTask);
      });
    },
    [devices],
  );

  useFocusEffect(
    useCallback(() => {
      startDialogue(greetUser);
      return () => runnerRef.current?.endDialogue();
    }, [startDialogue]),
  );

  const stopCommand: Task = (dialogue) => sayPrompt(dialogue, "audioMode.stopped");

  return {
    view,
    level,
    cameraProps,
    handleTap: () => runnerRef.current?.handleTap(),
    handleEscape: () => startDialogue(view.state === "idle" ? runExit : stopCommand),
    exitAudioMode: () => startDialogue(runExit),
  };
}
