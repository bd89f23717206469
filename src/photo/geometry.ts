import type { PhotoBlock } from "./scans";

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };

const LINE_HEIGHT_TOLERANCE = 0.2;

export function getBlockCenter({ x, y, w, h }: PhotoBlock): Point {
  return { x: x + w / 2, y: y + h / 2 };
}

/** Returns `point` relative to the centre of `block`, along the block's rotated axes. */
function getLocalPoint(point: Point, block: PhotoBlock): Point {
  const center = getBlockCenter(block);
  const radians = (block.angle * Math.PI) / 180;
  const deltaX = point.x - center.x;
  const deltaY = point.y - center.y;
  return {
    x: deltaX * Math.cos(radians) + deltaY * Math.sin(radians),
    y: deltaY * Math.cos(radians) - deltaX * Math.sin(radians),
  };
}

function measureDistance(point: Point, block: PhotoBlock): number {
  const { x, y } = getLocalPoint(point, block);
  return Math.hypot(Math.max(Math.abs(x) - block.w / 2, 0), Math.max(Math.abs(y) - block.h / 2, 0));
}

export function findNearestBlockIndex(blocks: PhotoBlock[], point: Point, maxDistance: number): number | null {
  const distances = blocks.map((block) => measureDistance(point, block));
  const minDistance = Math.min(...distances);
  return minDistance <= maxDistance ? distances.indexOf(minDistance) : null;
}

/** A paragraph, or a line that starts where another block does, is left-aligned. Any other line is centred. */
export function getTextAlignment(block: PhotoBlock, blocks: PhotoBlock[]): "left" | "center" {
  const sharesLeftEdge = blocks.some((other) => {
    const indent = getLocalPoint(getBlockCenter(other), block).x + (block.w - other.w) / 2;
    return other !== block && Math.abs(indent) < block.h / 2;
  });
  return block.lineCount > 1 || sharesLeftEdge ? "left" : "center";
}

export function getLineHeight(block: PhotoBlock): number {
  return block.h / block.lineCount;
}

/** The median of the line heights near that of `block`: boxes of one printed size differ with their letters. */
export function getTypicalLineHeight(block: PhotoBlock, blocks: PhotoBlock[]): number {
  const lineHeight = getLineHeight(block);
  const similarHeights = blocks
    .map(getLineHeight)
    .filter((height) => Math.abs(height / lineHeight - 1) < LINE_HEIGHT_TOLERANCE)
    .sort((first, second) => first - second);
  return similarHeights[Math.floor(similarHeights.length / 2)] ?? lineHeight;
}
