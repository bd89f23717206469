import { countCharacters, isValidLength } from "./limits";

it.each([
  ["an emoji as one character", "😅", 1],
  ["a decomposed accent with its letter", "Vie\u0323\u0302t", 4],
  ["no surrounding white space", "  Ana\n", 3],
])("counts %s", (_, text, expectedCount) => {
  expect(countCharacters(text)).toBe(expectedCount);
});

it.each([
  ["   ", false],
  ["😅".repeat(40), true],
  ["a".repeat(41), false],
])("validates %j against a limit of 40 as %s", (text, expected) => {
  expect(isValidLength(text, 40)).toBe(expected);
});
