import { buildBlock } from "../../test/photoFactories";
import { findNearestBlockIndex, getTextAlignment, getTypicalLineHeight } from "./geometry";

const HEADING = buildBlock({ x: 300, y: 100, w: 200, h: 60 });
const ROWS = [buildBlock({ x: 100, y: 200, w: 600, h: 60 }), buildBlock({ x: 104, y: 300, w: 300, h: 60 })];

it.each([
  ["inside a box", { x: 150, y: 230 }, 0],
  ["between two boxes", { x: 150, y: 290 }, 1],
  ["far from every box", { x: 650, y: 340 }, null],
])("resolves a tap %s", (_, point, expectedIndex) => {
  expect(findNearestBlockIndex(ROWS, point, 40)).toBe(expectedIndex);
});

it("follows the clockwise angle of a box", () => {
  const block = buildBlock({ x: -300, y: -30, w: 600, h: 60, angle: 45 });

  expect(findNearestBlockIndex([block], { x: 200, y: 200 }, 0)).toBe(0);
  expect(findNearestBlockIndex([block], { x: 200, y: -200 }, 0)).toBeNull();
});

it("centres a heading and left-aligns the rows below it", () => {
  const blocks = [HEADING, ...ROWS];

  expect(blocks.map((block) => getTextAlignment(block, blocks))).toEqual(["center", "left", "left"]);
});

it("gives rows of similar height one size, and a heading its own", () => {
  const blocks = [100, 56, 60, 63].map((h) => buildBlock({ h }));

  expect(blocks.map((block) => getTypicalLineHeight(block, blocks))).toEqual([100, 60, 60, 60]);
});
