import * as fc from "fast-check";
import { MAX_SPEECH_CHUNK_LENGTH, splitSpeechText } from "./splitSpeechText";

it("keeps short text in one chunk", () => {
  expect(splitSpeechText("It costs 3.50 euros. Dr. Smit pays.")).toEqual(["It costs 3.50 euros. Dr. Smit pays."]);
});

it.each(["The bus leaves at nine. ", "バスは九時に出ます。"])(
  "splits repetitions of %j after a sentence",
  (sentence) => {
    const chunks = splitSpeechText(sentence.repeat(100));

    expect(chunks.filter((chunk) => !chunk.endsWith(sentence))).toEqual([]);
  },
);

it("bounds chunks of text that has no spaces", () => {
  const chunkLengths = splitSpeechText("ก".repeat(1000)).map((chunk) => chunk.length);

  expect(Math.max(...chunkLengths)).toBe(MAX_SPEECH_CHUNK_LENGTH);
});

it("loses nothing but white space", () => {
  const property = fc.property(fc.string({ unit: "grapheme", maxLength: 2000, size: "max" }), (text) => {
    expect(splitSpeechText(text).join("").replace(/\s/g, "")).toBe(text.replace(/\s/g, ""));
  });

  fc.assert(property, { seed: 1, numRuns: 30 });
});
