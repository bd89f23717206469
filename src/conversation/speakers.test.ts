import { setSpeakerLanguage } from "./speakers";

it("changes one speaker's language", () => {
  expect(setSpeakerLanguage({ A: "en", B: "es" }, "B", "vi")).toEqual({ A: "en", B: "vi" });
});

it("swaps when a speaker picks the other's language", () => {
  expect(setSpeakerLanguage({ A: "en", B: "vi" }, "A", "vi")).toEqual({ A: "vi", B: "en" });
});
