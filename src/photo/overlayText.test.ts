import { assert, integer, property } from "fast-check";
import { hex as getContrastRatio } from "wcag-contrast";
import { fitFontSize, getContrastingColor, splitTrailingPrice } from "./overlayText";

const BOX = { width: 200, height: 50 };

it("keeps the original size for a short translation", () => {
  expect(fitFontSize("Exit", BOX, 30)).toBe(30);
});

it("wraps words, but shrinks a single long word", () => {
  expect(fitFontSize("Haft pflicht ver sicherung", BOX, 30)).toBeGreaterThan(
    fitFontSize("Haftpflichtversicherungen", BOX, 30),
  );
});

it("wraps Chinese between characters", () => {
  const fontSize = fitFontSize("请".repeat(20), BOX, 30);

  expect(fontSize).toBeGreaterThan(18);
  expect(fontSize).toBeLessThanOrEqual(20);
});

it.each([
  ["Onion soup €9", "Onion soup", "€9"],
  ["Zwiebelsuppe, 9,50 €", "Zwiebelsuppe", "9,50 €"],
  ["Milk 1.19", "Milk", "1.19"],
  ["Platform 9", "Platform 9", undefined],
  ["12 €", "12 €", undefined],
])("splits %j into %j and %j", (text, label, price) => {
  expect(splitTrailingPrice(text)).toEqual({ label, price });
});

it("gives readable contrast on any background", () => {
  const colors = integer({ min: 0, max: 0xffffff }).map((value) => `#${value.toString(16).padStart(6, "0")}`);

  assert(
    property(colors, (color) => getContrastRatio(color, getContrastingColor(color)) >= 4.5),
    { seed: 1, numRuns: 5000 },
  );
});
