import { getProfile } from "../api/account";
import type { LangCode } from "../api/types";
import { runConversation } from "./commands/conversation";
import { runCreateRoom } from "./commands/createRoom";
import { runExit } from "./commands/exit";
import { runJoinRoom } from "./commands/joinRoom";
import { runListen } from "./commands/listen";
import { runReadDocument } from "./commands/readDocument";
import { runReadNewMessages } from "./commands/readNewMessages";
import { runReply } from "./commands/reply";
import { runRooms } from "./commands/rooms";
import { runTranslate } from "./commands/translate";
import { runControlCommand } from "./dialogue/controls";
import type { Dialogue } from "./dialogue/dialogue";
import {
  CameraError,
  DialogueEndedError,
  ExitRequestedError,
  SpeechInputError,
  StopRequestedError,
  WorkCancelledError,
} from "./dialogue/errors";
import { hearUtterance, requireSpeechInput } from "./dialogue/hearing";
import { MAX_UNRECOGNIZED_COUNT } from "./dialogue/questions";
import { buildPrompt, type PromptKey, sayError, sayPrompt, sayResult, speakQuestion } from "./dialogue/speaking";
import { waitForTap } from "./dialogue/waiting";
import { offerCameraSettings, runFallbackMenu } from "./fallbackMenu";
import { matchCommand, matchCommandWithLanguage } from "./matching/matchSpeech";
import { CONTROL_COMMANDS, isOneOf, TASK_COMMANDS, type TaskCommand } from "./matching/vocabulary";

export type Task = (dialogue: Dialogue, namedLanguage?: LangCode, namedSourceLanguage?: LangCode) => Promise<unknown>;

const TASKS: Record<TaskCommand, Task> = {
  translate: runTranslate,
  conversation: runConversation,
  readDocument: runReadDocument,
  rooms: runRooms,
  readNewMessages: runReadNewMessages,
  reply: runReply,
  listen: runListen,
  joinRoom: runJoinRoom,
  createRoom: runCreateRoom,
};

/** Runs `firstTask`, then one command after each tap, until the dialogue is ended. */
export async function runAudioMode(dialogue: Dialogue, firstTask: Task): Promise<void> {
  try {
    await runTask(dialogue, firstTask);
    while (true) {
      await waitForTap(dialogue, { state: "idle" });
      await runTask(dialogue, () => hearCommand(dialogue));
    }
  } catch (error) {
    if (!(error instanceof DialogueEndedError)) throw error;
  }
}

export async function askForCommand(dialogue: Dialogue): Promise<unknown> {
  await requireSpeechInput(dialogue);
  await speakQuestion(dialogue, buildPrompt(dialogue.language, "audioMode.askCommand"));
  return hearCommand(dialogue);
}

async function hearCommand(dialogue: Dialogue, attemptNumber = 1): Promise<unknown> {
  await requireSpeechInput(dialogue);
  const text = await hearUtterance(dialogue, "command", dialogue.language);
  if (text === null) return askForTap(dialogue, "audioMode.tapWhenReady");

  const { homeLanguage } = getProfile();
  const command = matchCommand(text, homeLanguage);
  if (isOneOf(command, CONTROL_COMMANDS)) {
    if (command === "repeat" && dialogue.lastPassages.length === 0)
      await sayPrompt(dialogue, "audioMode.nothingToRepeat");
    await runControlCommand(dialogue, command, "audioMode.help.commands");
    return command === "help" && askForCommand(dialogue);
  }

  const match = isOneOf(command, TASK_COMMANDS)
    ? { command, language: undefined, sourceLanguage: undefined }
    : matchCommandWithLanguage(text, homeLanguage);
  if (match) {
    dialogue.lastPassages = [];
    return TASKS[match.command](dialogue, match.language, match.sourceLanguage);
  }

  await sayPrompt(dialogue, "audioMode.unknownCommand");
  if (attemptNumber < MAX_UNRECOGNIZED_COUNT) return hearCommand(dialogue, attemptNumber + 1);
  return askForTap(dialogue, "audioMode.tapWhenReady");
}

/** A tap during `prompt` is already the tap that it asks for. */
async function askForTap(dialogue: Dialogue, prompt: PromptKey): Promise<void> {
  if ((await sayPrompt(dialogue, prompt)) === "interrupted") await hearCommand(dialogue);
}

async function offerFallbacks(dialogue: Dialogue, error: SpeechInputError): Promise<void> {
  if (!(await runFallbackMenu(dialogue, error))) await askForTap(dialogue, "audioMode.tapToRetry");
}

async function runTask(dialogue: Dialogue, task: Task): Promise<void> {
  try {
    await task(dialogue);
  } catch (error) {
    await handleTaskError(dialogue, error);
  }
}

function handleTaskError(dialogue: Dialogue, error: unknown): Promise<unknown> {
  if (error instanceof DialogueEndedError) throw error;
  if (error instanceof StopRequestedError) return sayPrompt(dialogue, "audioMode.stopped");
  if (error instanceof WorkCancelledError) return sayPrompt(dialogue, "audioMode.cancelled");
  if (error instanceof ExitRequestedError) return runExit(dialogue);
  if (error instanceof SpeechInputError) return runTask(dialogue, () => offerFallbacks(dialogue, error));
  if (!(error instanceof CameraError)) return sayError(dialogue, error);
  return error.reason === "denied" ? offerCameraSettings(dialogue) : sayResult(dialogue, "photo.cameraFailed");
}
