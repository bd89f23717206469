import { parseJoinCode, spellJoinCode } from "./joinCodes";

it.each([
  "K7M4QX",
  "k7m 4qx",
  " K7M-4QX\n",
  "Ｋ７Ｍ４ＱＸ",
  "tolka://join/K7M4QX",
  "Join “Family” on Tolka with the code K7M4QX, or open tolka://join/K7M4QX.",
])("finds the code in %j", (text) => {
  expect(parseJoinCode(text)).toBe("K7M4QX");
});

it.each(["", "K7M4Q", "K7M4QXX", "tolka://join/K7M", "https://example.com/menu"])("finds no code in %j", (text) => {
  expect(parseJoinCode(text)).toBeNull();
});

it("spells a code character by character", () => {
  expect(spellJoinCode("K7M4QX")).toBe("K, 7, M, 4, Q, X");
});
