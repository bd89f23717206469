import { array, assert, constantFrom, integer, property } from "fast-check";
import { buildNoise, buildSentence, countSamples, readSpeechSamples, SAMPLE_RATE_HZ } from "../../test/audioSamples";
import { concatenateSamples, getDurationMs } from "./pcm";
import { MAX_CHUNK_MS, SpeechChunker } from "./SpeechChunker";

const VOICED_AMPLITUDE = 0.001;
const SPEECH = readSpeechSamples();
const UNBROKEN_SPEECH = concatenateSamples(Array(15).fill(SPEECH.subarray(0, SPEECH.findLastIndex(isVoiced) + 3000)));

function isVoiced(sample) {
  return sample > VOICED_AMPLITUDE || sample < -VOICED_AMPLITUDE;
}

function splitIntoChunks(samples, { bufferLength = 1600, sampleRate = SAMPLE_RATE_HZ } = {}) {
  const chunks = [];
  const chunker = new SpeechChunker(sampleRate, 0, (chunk) => chunks.push(chunk));
  for (let index = 0; index < samples.length; index += bufferLength) {
    chunker.appendSamples(samples.subarray(index, index + bufferLength));
  }
  chunker.finishStream();
  return chunks;
}

/** Compares as bytes, because Jest's own comparison takes seconds for this many samples. */
function hasSameVoicedSamples(actual, expected) {
  return Buffer.from(actual.filter(isVoiced).buffer).equals(Buffer.from(expected.filter(isVoiced).buffer));
}

it("holds every voiced sample once in its concatenated chunks", () => {
  const pausesMs = array(constantFrom(0, 150, 700, 2500), { minLength: 1, maxLength: 9 });

  assert(
    property(pausesMs, integer({ min: 300, max: 5000 }), (pauses, bufferLength) => {
      const recording = concatenateSamples(pauses.flatMap((pauseMs) => [SPEECH, buildNoise(countSamples(pauseMs))]));

      const chunks = splitIntoChunks(recording, { bufferLength });

      expect(hasSameVoicedSamples(concatenateSamples(chunks.map((chunk) => chunk.samples)), recording)).toBe(true);
    }),
    { seed: 1, numRuns: 15, examples: [[Array(9).fill(0), 1601]] },
  );
});

it.each([
  ["distant speech", 0.002, 0.00005],
  ["speech in loud steady noise", 1, 0.05],
])("keeps every voiced sample of %s", (_, gain, noiseAmplitude) => {
  const pause = new Float32Array(countSamples(6000));
  const speech = concatenateSamples([pause, SPEECH, pause, SPEECH, pause]);
  const recording = buildNoise(speech.length, noiseAmplitude).map((noise, index) => noise + gain * speech[index]);

  const chunks = splitIntoChunks(recording);

  const keptParts = chunks.map((chunk) =>
    speech.subarray(countSamples(chunk.offsetMs)).subarray(0, chunk.samples.length),
  );
  expect(keptParts).toHaveLength(2);
  expect(hasSameVoicedSamples(concatenateSamples(keptParts), speech)).toBe(true);
});

it("keeps a stream that starts and ends in mid-word", () => {
  const recording = SPEECH.subarray(2000, 13_333);

  expect(splitIntoChunks(recording).map((chunk) => chunk.samples.length)).toEqual([recording.length]);
});

it.each([0, 0.0005, 0.2])("emits nothing for steady noise of amplitude %d", (amplitude) => {
  expect(splitIntoChunks(buildNoise(countSamples(20_000), amplitude))).toHaveLength(0);
});

it("stops emitting once a new noise has become steady", () => {
  const recording = concatenateSamples([buildNoise(countSamples(5000)), buildNoise(countSamples(30_000), 0.1)]);

  expect(splitIntoChunks(recording)).toHaveLength(1);
});

it("cuts at the pause between two sentences", () => {
  const [first, second] = splitIntoChunks(concatenateSamples([buildSentence(6000), buildSentence(6000)]));

  expect(getDurationMs(first)).toBeLessThan(3500);
  expect(second.offsetMs).toBeGreaterThan(5000);
});

it.each([8000, 16_000, 22_050])("limits the duration of a chunk at %d Hz", (sampleRate) => {
  const durationsMs = splitIntoChunks(UNBROKEN_SPEECH, { sampleRate }).map(getDurationMs);

  expect(durationsMs.length).toBeGreaterThan(1);
  expect(Math.max(...durationsMs)).toBeLessThanOrEqual(MAX_CHUNK_MS);
});

it("cuts unbroken speech between words", () => {
  const [, second] = splitIntoChunks(UNBROKEN_SPEECH);

  expect(second.samples.subarray(0, countSamples(20)).some(isVoiced)).toBe(false);
});
