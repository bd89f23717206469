/** Resolves after `timeoutMs`, or as soon as `signal` aborts. */
export function waitForTimeout(timeoutMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWait, timeoutMs);
    signal?.addEventListener("abort", finishWait);
    if (signal?.aborted) finishWait();

    function finishWait(): void {
      clearTimeout(timer);
      signal?.removeEventListener("abort", finishWait);
      resolve();
    }
  });
}
