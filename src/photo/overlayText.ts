import type { Size } from "./geometry";

export const LINE_HEIGHT_RATIO = 1.25;
const MIN_FONT_SIZE = 1;
const FONT_SIZE_STEP_RATIO = 0.95;

/** Average advance widths in em. The first match applies. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/\p{Mn}/u, 0],
  [/[\s.,:;!'’|ijlI]/, 0.3],
  [/[frt()[\]-]/, 0.4],
  [/[—…\u2100-\ud7af\uff00-\uffef]/, 1],
  [/[mwMWжмфшщыю%@]/, 0.86],
  [/\p{Lu}/u, 0.7],
];
const DEFAULT_CHARACTER_WIDTH = 0.6;
/** A word, or one character of a script that wraps without spaces, with any white space after it. */
const UNBREAKABLE_RUN = /(?:[^\s\u0e00-\u0e7f\u3000-\u9fff]+|\S)\s*/g;
const TRAILING_PRICE = /^(.*\p{L}.*?)[\s,]+(\p{Sc} ?\d[\d.,]*|\d[\d.,]* ?\p{Sc}|-?\d+[.,]\d\d)$/u;

const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];
/** Black and white have the same contrast with a colour of this luminance. */
const MIDDLE_LUMINANCE = 0.179;

function estimateTextWidth(text: string): number {
  return [...text]
    .map((character) => CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_CHARACTER_WIDTH)
    .reduce((total, width) => total + width, 0);
}

/** Returns Infinity when a run is wider than `lineWidth`. */
function countLines(runWidths: number[], lineWidth: number): number {
  let lineCount = 1;
  let usedWidth = 0;
  for (const runWidth of runWidths) {
    if (runWidth > lineWidth) return Infinity;
    usedWidth += runWidth;
    if (usedWidth > lineWidth) {
      lineCount += 1;
      usedWidth = runWidth;
    }
  }
  return lineCount;
}

/** Estimates the largest font size, up to `maxFontSize`, at which `text` fits in `box` without breaking a word. */
export function fitFontSize(text: string, box: Size, maxFontSize: number): number {
  const runWidths = (text.match(UNBREAKABLE_RUN) ?? []).map(estimateTextWidth);
  for (let fontSize = maxFontSize; fontSize > MIN_FONT_SIZE; fontSize *= FONT_SIZE_STEP_RATIO) {
    if (countLines(runWidths, box.width / fontSize) * fontSize * LINE_HEIGHT_RATIO <= box.height) return fontSize;
  }
  return MIN_FONT_SIZE;
}

/** Separates the price at the end of a menu or receipt row, so that it can stay in its column. */
export function splitTrailingPrice(text: string): { label: string; price?: string } {
  const [, label = text, price] = TRAILING_PRICE.exec(text) ?? [];
  return { label, price };
}

function linearizeSrgb(value: number): number {
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

/** `backgroundColor` has the form #rrggbb. */
export function getContrastingColor(backgroundColor: string): string {
  const luminance = LUMINANCE_WEIGHTS.reduce((total, weight, channelIndex) => {
    const channel = parseInt(backgroundColor.slice(1 + 2 * channelIndex, 3 + 2 * channelIndex), 16);
    return total + weight * linearizeSrgb(channel / 255);
  }, 0);
  return luminance > MIDDLE_LUMINANCE ? "#000000" : "#ffffff";
}
