import { getProfile } from "../api/account";
import { MAX_SPEECH_RATE, MIN_SPEECH_RATE } from "../api/limits";
import { updateProfileInBackground } from "../api/profile";

const SPEECH_RATE_STEPS = { faster: 0.25, slower: -0.25 };

/** Returns false when the rate is already at its limit. */
export function changeSpeechRate(direction: "faster" | "slower"): boolean {
  const previousRate = getProfile().speechRate;
  const speechRate = Math.min(MAX_SPEECH_RATE, Math.max(MIN_SPEECH_RATE, previousRate + SPEECH_RATE_STEPS[direction]));
  if (speechRate === previousRate) return false;
  updateProfileInBackground({ speechRate });
  return true;
}
