import { waitForTimeout } from "../../audio/waitForTimeout";
import type { Dialogue, StepView } from "./dialogue";
import { WorkCancelledError } from "./errors";

function waitForAbort(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    signal.addEventListener("abort", () => resolve());
    if (signal.aborted) resolve();
  });
}

export function waitForTap(dialogue: Dialogue, view: StepView = { state: "waiting" }): Promise<void> {
  return dialogue.runStep(view, waitForAbort);
}

/** Resolves to whether a tap came within `timeoutMs`. */
export function waitForTapOrTimeout(dialogue: Dialogue, caption: string, timeoutMs: number): Promise<boolean> {
  return dialogue.runStep({ state: "waiting", caption }, async (tapSignal) => {
    await waitForTimeout(timeoutMs, tapSignal);
    return tapSignal.aborted;
  });
}

/** Runs `work` in the working state. A tap rejects at once with `WorkCancelledError`. */
export function runWork<Result>(
  dialogue: Dialogue,
  work: (signal: AbortSignal) => Promise<Result>,
  caption?: string,
): Promise<Result> {
  return dialogue.runStep({ state: "working", caption }, (tapSignal) => {
    return new Promise((resolve, reject) => {
      tapSignal.addEventListener("abort", () => reject(new WorkCancelledError()));
      work(tapSignal).then(resolve, reject);
    });
  });
}

/** Ignores taps, because the server would apply the change even after the user heard "Cancelled". */
export function commitChange<Result>(dialogue: Dialogue, sendChange: () => Promise<Result>): Promise<Result> {
  return dialogue.runStep({ state: "working", hint: "" }, () => sendChange());
}
