import { getContentOffset, INITIAL_ZOOM, MAX_ZOOM_SCALE, panZoom, scaleZoom } from "./zoom";

const LAYOUT = { viewport: { width: 300, height: 500 }, content: { width: 300, height: 400 } };
const FOCAL_POINT = { x: 60, y: 200 };

it("keeps the content under the focal point in place", () => {
  const zoom = scaleZoom(INITIAL_ZOOM, 3, FOCAL_POINT, LAYOUT);

  expect(getContentOffset(zoom, FOCAL_POINT, LAYOUT)).toEqual(getContentOffset(INITIAL_ZOOM, FOCAL_POINT, LAYOUT));
});

it.each([
  [0.2, 1],
  [50, MAX_ZOOM_SCALE],
])("limits a scale of %d to %d", (requestedScale, expectedScale) => {
  expect(scaleZoom(INITIAL_ZOOM, requestedScale, FOCAL_POINT, LAYOUT).scale).toBe(expectedScale);
});

it("stops a drag at the edges of the content", () => {
  expect(panZoom({ x: 0, y: 0, scale: 2 }, { x: 900, y: -900 }, LAYOUT)).toEqual({ x: 150, y: -150, scale: 2 });
});
