const LOW_CUTOFF_HZ = 250;
const HIGH_CUTOFF_HZ = 2000;

/** Returns a function that measures consecutive frames in dBFS, with hum, rumble and hiss attenuated. */
export function createSpeechBandMeter(sampleRate: number): (frame: Float32Array) => number {
  const lowCoefficient = getLowPassCoefficient(LOW_CUTOFF_HZ, sampleRate);
  const highCoefficient = getLowPassCoefficient(HIGH_CUTOFF_HZ, sampleRate);
  let firstLowBand = 0;
  let secondLowBand = 0;
  let speechBand = 0;

  return function measureDecibels(frame) {
    let energy = 0;
    // Two one-pole high-pass filters, then one low-pass filter.
    for (const sample of frame) {
      firstLowBand += lowCoefficient * (sample - firstLowBand);
      secondLowBand += lowCoefficient * (sample - firstLowBand - secondLowBand);
      speechBand += highCoefficient * (sample - firstLowBand - secondLowBand - speechBand);
      energy += speechBand * speechBand;
    }
    return 10 * Math.log10(energy / frame.length);
  };
}

function getLowPassCoefficient(cutoffHz: number, sampleRate: number): number {
  return 1 - Math.exp((-2 * Math.PI * cutoffHz) / sampleRate);
}
