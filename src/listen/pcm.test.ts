import { encodeWav } from "./pcm";

it("writes the header of a mono 16-bit WAV file at the actual sample rate", () => {
  const wav = encodeWav({ samples: new Float32Array(2), sampleRate: 48_000 });

  // Python's wave module writes this header for the same format.
  expect(Buffer.from(wav.subarray(0, 44)).toString("hex")).toBe(
    "524946462800000057415645666d7420100000000100010080bb000000770100020010006461746104000000",
  );
});

it("clips samples instead of wrapping them around", () => {
  const wav = encodeWav({ samples: Float32Array.of(0.5, 1.2, -1.2), sampleRate: 16_000 });

  expect([...new Int16Array(wav.buffer, 44)]).toEqual([16_384, 32_767, -32_767]);
});
