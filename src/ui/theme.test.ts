import { hex as getContrastRatio } from "wcag-contrast";
import { palettes, tones } from "./theme";

const SURFACES = ["background", "card", "control", "primaryContainer", "secondaryContainer"];
const TEXT_PAIRS = [
  ...Object.values(tones).map(({ foreground, background }) => [foreground, background]),
  ...["text", "textSecondary", "primaryText"].flatMap((foreground) => SURFACES.map((surface) => [foreground, surface])),
  ...["secondary", "warning", "error"].flatMap((foreground) => [
    [foreground, "background"],
    [foreground, "card"],
  ]),
];

describe.each(Object.entries(palettes))("the %s palette", (_, colors) => {
  it.each(TEXT_PAIRS)("has 7:1 contrast for %s on %s", (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(7);
  });
});
