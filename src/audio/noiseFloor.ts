/** Below the resolution of 16-bit audio. Digital silence measures -Infinity. */
export const DIGITAL_SILENCE_DECIBELS = -110;

/**
 * Returns a function that takes the next level in dBFS and returns the background level: the lowest of the last
 * `readingCount` readings. Speech dips to the background between words, and steady noise does not.
 */
export function createNoiseFloorTracker(readingCount: number): (decibels: number) => number {
  const readings: number[] = [];

  return function trackNoiseFloor(decibels) {
    readings.push(decibels);
    if (readings.length > readingCount) readings.shift();
    return Math.max(DIGITAL_SILENCE_DECIBELS, Math.min(...readings));
  };
}
