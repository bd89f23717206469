import { swapLanguages } from "./languagePairs";

it("swaps two languages", () => {
  expect(swapLanguages({ source: "nl", target: "vi" }, "en")).toEqual({ source: "vi", target: "nl" });
});

it("replaces Auto when it would become the target", () => {
  expect(swapLanguages({ source: "auto", target: "vi" }, "nl")).toEqual({ source: "vi", target: "nl" });
});

it("never yields the same language twice", () => {
  expect(swapLanguages({ source: "auto", target: "nl" }, "nl")).toEqual({ source: "nl", target: "en" });
});
