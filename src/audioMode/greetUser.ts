import { getProfile } from "../api/account";
import { useScreenReader } from "../audio/screenReader";
import { waitForTimeout } from "../audio/waitForTimeout";
import { usePendingInvite } from "../rooms/invite/pendingInvite";
import { runJoinRoom } from "./commands/joinRoom";
import type { Dialogue } from "./dialogue/dialogue";
import { sayPrompt, speakPassage } from "./dialogue/speaking";
import { buildMissingVoiceNotice } from "./promptLanguage";
import { askForCommand } from "./runAudioMode";

/** The time that a screen reader needs to read the name of the newly focused button. */
const FOCUS_ANNOUNCEMENT_DURATION_MS = 1500;

export async function greetUser(dialogue: Dialogue): Promise<unknown> {
  if (useScreenReader.getState().isEnabled) {
    await dialogue.runStep({ state: "speaking" }, (tapSignal) =>
      waitForTimeout(FOCUS_ANNOUNCEMENT_DURATION_MS, tapSignal),
    );
  }
  const { homeLanguage } = getProfile();
  if (dialogue.language !== homeLanguage) await speakPassage(dialogue, buildMissingVoiceNotice(homeLanguage));
  if (usePendingInvite.getState().joinCode) return runJoinRoom(dialogue);

  await sayPrompt(dialogue, "audioMode.greeting");
  return askForCommand(dialogue);
}
