import { updateProfileInBackground } from "../../api/profile";
import type { Dialogue } from "../dialogue/dialogue";
import { sayPrompt } from "../dialogue/speaking";

export async function runExit(dialogue: Dialogue): Promise<void> {
  await sayPrompt(dialogue, "audioMode.exited");
  updateProfileInBackground({ audioMode: false });
}
