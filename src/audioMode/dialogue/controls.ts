import { getProfile } from "../../api/account";
import { MAX_SPEECH_RATE, MIN_SPEECH_RATE } from "../../api/limits";
import { updateProfileInBackground } from "../../api/profile";
import type { ControlCommand } from "../matching/vocabulary";
import type { Dialogue } from "./dialogue";
import { ExitRequestedError, StopRequestedError } from "./errors";
import { type PromptKey, sayPrompt, speakResult } from "./speaking";

const SPEECH_RATE_STEP = 0.2;

/** Runs a command that works at any prompt. `help` explains the current step. */
export async function runControlCommand(
  dialogue: Dialogue,
  command: ControlCommand,
  help: PromptKey,
): Promise<unknown> {
  switch (command) {
    case "stop":
      throw new StopRequestedError();
    case "exit":
      throw new ExitRequestedError();
    case "repeat":
      return speakResult(dialogue, dialogue.lastPassages);
    case "faster":
      return sayPrompt(dialogue, `audioMode.speed.${changeSpeechRate(SPEECH_RATE_STEP) ? "faster" : "fastest"}`);
    case "slower":
      return sayPrompt(dialogue, `audioMode.speed.${changeSpeechRate(-SPEECH_RATE_STEP) ? "slower" : "slowest"}`);
    case "help":
      return sayHelp(dialogue, help);
  }
}

async function sayHelp(dialogue: Dialogue, help: PromptKey): Promise<void> {
  if ((await sayPrompt(dialogue, help)) === "completed") await sayPrompt(dialogue, "audioMode.help.controls");
}

/** Returns false when the rate is already at its limit. */
function changeSpeechRate(difference: number): boolean {
  const previousRate = getProfile().speechRate;
  const roundedRate = Number((previousRate + difference).toFixed(2));
  const speechRate = Math.min(MAX_SPEECH_RATE, Math.max(MIN_SPEECH_RATE, roundedRate));
  if (speechRate === previousRate) return false;
  updateProfileInBackground({ speechRate });
  return true;
}
