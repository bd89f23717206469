import { getProfile } from "../../api/account";
import type { LangCode } from "../../api/types";
import { matchAnswer, matchBareCommand, matchCommand, matchLanguage } from "../matching/matchSpeech";
import { type Command, CONTROL_COMMANDS, isOneOf } from "../matching/vocabulary";
import { runControlCommand } from "./controls";
import type { Dialogue } from "./dialogue";
import { SpeechInputError } from "./errors";
import { hearUtterance, requireSpeechInput } from "./hearing";
import { buildPrompt, type PromptKey, type PromptValues, sayPrompt, speakQuestion } from "./speaking";
import { offerRetry } from "./tapMenu";
import { waitForTap } from "./waiting";

export type Question = {
  prompt: PromptKey;
  values?: PromptValues;
  help: PromptKey;
  /** Set for a question to someone who does not speak the dialogue's language. */
  promptLanguage?: LangCode;
  /** Set when the answer is free text in this language. */
  dictationLanguage?: LangCode;
};

/** After this many unrecognized utterances in a row it waits for a tap, so that nearby talk cannot hold the microphone open. */
export const MAX_UNRECOGNIZED_COUNT = 2;

/** Asks until `parseAnswer` accepts an utterance, and runs the control commands that are said in between. */
export async function askQuestion<Answer>(
  dialogue: Dialogue,
  question: Question,
  parseAnswer: (text: string, homeLanguage: LangCode) => Answer | null,
): Promise<Answer> {
  let unrecognizedCount = 0;
  while (true) {
    const text = await hearAnswer(dialogue, question);
    const command = matchCommandInAnswer(text, question);
    if (isOneOf(command, CONTROL_COMMANDS)) {
      await runControlCommand(dialogue, command, question.help);
      continue;
    }

    const answer = parseAnswer(text, getProfile().homeLanguage);
    if (answer !== null) {
      dialogue.lastPassages = [];
      return answer;
    }
    await sayPrompt(dialogue, "audioMode.unknownAnswer");
    unrecognizedCount += 1;
    if (unrecognizedCount >= MAX_UNRECOGNIZED_COUNT) await waitUntilReady(dialogue);
  }
}

export function askDictation(dialogue: Dialogue, question: Question): Promise<string> {
  return askQuestion(dialogue, { dictationLanguage: getProfile().homeLanguage, ...question }, (text) => text);
}

export function askChoice<Choice extends Command>(
  dialogue: Dialogue,
  question: Question,
  choices: Choice[],
): Promise<Choice> {
  return askQuestion(dialogue, question, (text, homeLanguage) => {
    const command = matchAnswer(text, homeLanguage);
    return isOneOf(command, choices) ? command : null;
  });
}

/** `synonyms` count as "yes", such as "send" after "Shall I send it?". */
export async function askConfirmation(
  dialogue: Dialogue,
  question: Omit<Question, "help">,
  synonyms: Command[] = [],
): Promise<boolean> {
  return (
    (await askChoice(dialogue, { ...question, help: "audioMode.help.yesOrNo" }, ["yes", "no", ...synonyms])) !== "no"
  );
}

export function askLanguage(dialogue: Dialogue, prompt: PromptKey): Promise<LangCode> {
  return askQuestion(dialogue, { prompt, help: "audioMode.help.language" }, matchLanguage);
}

async function hearAnswer(dialogue: Dialogue, question: Question): Promise<string> {
  const { prompt, values, promptLanguage = dialogue.language, dictationLanguage } = question;
  const kind = dictationLanguage ? "dictation" : "command";
  while (true) {
    try {
      await requireSpeechInput(dialogue);
      await speakQuestion(dialogue, buildPrompt(promptLanguage, prompt, values));
      const text = await hearUtterance(dialogue, kind, dictationLanguage ?? dialogue.language);
      if (text) return text;
      await waitUntilReady(dialogue);
    } catch (error) {
      // A short outage must not discard a conversation or a dictated reply.
      if (!(error instanceof SpeechInputError && (await offerRetry(dialogue, error)))) throw error;
    }
  }
}

async function waitUntilReady(dialogue: Dialogue): Promise<void> {
  if ((await sayPrompt(dialogue, "audioMode.tapWhenReady")) !== "interrupted") await waitForTap(dialogue);
}

function matchCommandInAnswer(text: string, { dictationLanguage }: Question): Command | null {
  const { homeLanguage } = getProfile();
  const command = matchCommand(text, homeLanguage);
  if (!dictationLanguage || command === "exit") return command;
  // In dictation, "Slower, please" is meant for the other person, and only the bare "slower" is a command.
  return matchBareCommand(text, homeLanguage) ?? matchBareCommand(text, dictationLanguage);
}
