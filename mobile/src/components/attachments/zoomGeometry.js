// A zoom is `{scale, x, y}`: the image's scale and its offset from the center of the frame.
// These functions are worklets, because gestures call them on the UI thread.

export const INITIAL_ZOOM = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 6;

function clampOffset(offset, imageLength, frameLength) {
  "worklet";
  const maxOffset = Math.max(0, (imageLength - frameLength) / 2);
  return Math.min(maxOffset, Math.max(0 - maxOffset, offset));
}

/** Moves the image by `change`, but never an edge of the image into the frame. */
export function panBy(zoom, change, { image, frame }) {
  "worklet";
  const pixelScale = zoom.scale * Math.min(frame.width / image.width, frame.height / image.height);
  return {
    scale: zoom.scale,
    x: clampOffset(zoom.x + change.x, image.width * pixelScale, frame.width),
    y: clampOffset(zoom.y + change.y, image.height * pixelScale, frame.height),
  };
}

/** Scales by `factor`, keeping the part of the image at `point` (in the frame) in place. */
export function zoomAround(zoom, factor, point, sizes) {
  "worklet";
  const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale * factor));
  const growth = scale / zoom.scale - 1;
  const change = {
    x: (sizes.frame.width / 2 + zoom.x - point.x) * growth,
    y: (sizes.frame.height / 2 + zoom.y - point.y) * growth,
  };
  return panBy({ scale, x: zoom.x, y: zoom.y }, change, sizes);
}
