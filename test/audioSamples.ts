import { readFileSync } from "node:fs";
import { concatenateSamples } from "../src/listen/pcm";

export const SAMPLE_RATE_HZ = 16_000;

export function countSamples(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE_HZ) / 1000);
}

/** Returns "Where is the station?", about 1.7 seconds long. */
export function readSpeechSamples(): Float32Array {
  const wav = readFileSync("server/engine/tests/clips/where-is-the-station.wav");
  const data = wav.subarray(wav.indexOf("data") + 8);
  return Float32Array.from({ length: data.length / 2 }, (_, index) => data.readInt16LE(2 * index) / 2 ** 15);
}

/** Returns white noise from a fixed seed. */
export function buildNoise(sampleCount: number, amplitude = 0.0005): Float32Array {
  const modulus = 2 ** 31 - 1;
  let state = 1;
  return new Float32Array(sampleCount).map(() => {
    state = (state * 48_271) % modulus;
    return amplitude * ((2 * state) / modulus - 1);
  });
}

/** Returns one sentence, padded to `durationMs` with inaudible noise, because exact zeros mean a muted microphone. */
export function buildSentence(durationMs = 4000): Float32Array {
  const speech = concatenateSamples([new Float32Array(countSamples(200)), readSpeechSamples()]);
  return buildNoise(countSamples(durationMs), 1e-6).map((noise, index) => noise + (speech[index] ?? 0));
}
