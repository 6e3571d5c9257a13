import { INITIAL_ZOOM, panBy, zoomAround } from "../../src/components/attachments/zoomGeometry";

// The image is displayed at 400 x 300.
const SIZES = { image: { width: 800, height: 600 }, frame: { width: 400, height: 800 } };
const CENTER = { x: 200, y: 400 };

test("keeps the focal point in place while zooming", () => {
  expect(zoomAround(INITIAL_ZOOM, 2, { x: 300, y: 400 }, SIZES)).toEqual({
    scale: 2,
    x: -100,
    y: 0,
  });
});

test("returns to the centered image when zoomed out past its size", () => {
  expect(zoomAround({ scale: 4, x: 300, y: 50 }, 0.1, CENTER, SIZES)).toEqual(INITIAL_ZOOM);
});

test("limits the scale to 6", () => {
  expect(zoomAround(INITIAL_ZOOM, 50, CENTER, SIZES).scale).toBe(6);
});

test("stops a pan at the edges of the image", () => {
  const zoom = panBy({ scale: 4, x: 0, y: 0 }, { x: 9000, y: -9000 }, SIZES);

  expect(zoom).toEqual({ scale: 4, x: 600, y: -200 });
});
