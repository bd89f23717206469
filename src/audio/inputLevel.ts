const QUIET_DECIBELS = -55;
const LOUD_DECIBELS = -15;

/** Maps dBFS onto the 0 to 1 range that the waveform draws. */
export function convertDecibelsToLevel(decibels: number): number {
  const level = (decibels - QUIET_DECIBELS) / (LOUD_DECIBELS - QUIET_DECIBELS);
  return Math.min(1, Math.max(0, level));
}
