import type { PcmBuffer } from "../services/pcmStream";

const WAV_HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32_767;

export function getDurationMs({ samples, sampleRate }: PcmBuffer): number {
  return (samples.length * 1000) / sampleRate;
}

export function isDigitalSilence({ samples }: PcmBuffer): boolean {
  return samples.every((sample) => sample === 0);
}

export function concatenateSamples(parts: Float32Array[]): Float32Array {
  const samples = new Float32Array(parts.reduce((sampleCount, part) => sampleCount + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    samples.set(part, offset);
    offset += part.length;
  }
  return samples;
}

/** Encodes a mono 16-bit WAV file. */
export function encodeWav({ samples, sampleRate }: PcmBuffer): Uint8Array<ArrayBuffer> {
  const dataByteCount = samples.length * BYTES_PER_SAMPLE;
  const bytes = new Uint8Array(WAV_HEADER_BYTES + dataByteCount);
  const view = new DataView(bytes.buffer);
  const encoder = new TextEncoder();

  bytes.set(encoder.encode("RIFF"), 0);
  view.setUint32(4, bytes.length - 8, true);
  bytes.set(encoder.encode("WAVEfmt "), 8);
  view.setUint32(16, 16, true); // Size of the format section
  view.setUint16(20, 1, true); // Integer PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  bytes.set(encoder.encode("data"), 36);
  view.setUint32(40, dataByteCount, true);

  const values = samples.map((sample) => Math.round(Math.max(-1, Math.min(1, sample)) * MAX_SAMPLE_VALUE));
  new Int16Array(bytes.buffer, WAV_HEADER_BYTES).set(values);
  return bytes;
}
