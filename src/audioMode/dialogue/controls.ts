import { changeSpeechRate } from "../../audio/speechRate";
import type { ControlCommand } from "../matching/vocabulary";
import type { Dialogue } from "./dialogue";
import { ExitRequestedError, StopRequestedError } from "./errors";
import { type PromptKey, sayPrompt, speakResult } from "./speaking";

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
      return sayPrompt(dialogue, `audioMode.speed.${changeSpeechRate("faster") ? "faster" : "fastest"}`);
    case "slower":
      return sayPrompt(dialogue, `audioMode.speed.${changeSpeechRate("slower") ? "slower" : "slowest"}`);
    case "help":
      return sayHelp(dialogue, help);
  }
}

async function sayHelp(dialogue: Dialogue, help: PromptKey): Promise<void> {
  if ((await sayPrompt(dialogue, help)) === "completed") await sayPrompt(dialogue, "audioMode.help.controls");
}
