import type { Point, Size } from "./geometry";

/** `x` and `y` are the offset of the content's centre from the viewport's centre. */
type Zoom = Point & { scale: number };
export type ZoomLayout = { viewport: Size; content: Size };

export const INITIAL_ZOOM: Zoom = { x: 0, y: 0, scale: 1 };
export const MAX_ZOOM_SCALE = 5;

/** Moves the content by `delta`, but no edge of it further in than the viewport's. */
export function panZoom({ x, y, scale }: Zoom, delta: Point, { viewport, content }: ZoomLayout): Zoom {
  "worklet";
  const maxX = Math.max(content.width * scale - viewport.width, 0) / 2;
  const maxY = Math.max(content.height * scale - viewport.height, 0) / 2;
  return { scale, x: Math.min(Math.max(x + delta.x, -maxX), maxX), y: Math.min(Math.max(y + delta.y, -maxY), maxY) };
}

/** Converts a viewport point to an offset from the centre of the unscaled content. */
export function getContentOffset(zoom: Zoom, point: Point, { viewport }: ZoomLayout): Point {
  "worklet";
  return {
    x: (point.x - viewport.width / 2 - zoom.x) / zoom.scale,
    y: (point.y - viewport.height / 2 - zoom.y) / zoom.scale,
  };
}

/** Changes the scale, and keeps the content under the viewport's `focalPoint` in place. */
export function scaleZoom(zoom: Zoom, requestedScale: number, focalPoint: Point, layout: ZoomLayout): Zoom {
  "worklet";
  const scale = Math.min(Math.max(requestedScale, 1), MAX_ZOOM_SCALE);
  const offset = getContentOffset(zoom, focalPoint, layout);
  const scaleDecrease = zoom.scale - scale;
  return panZoom({ ...zoom, scale }, { x: offset.x * scaleDecrease, y: offset.y * scaleDecrease }, layout);
}
