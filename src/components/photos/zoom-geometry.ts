export type Size = { width: number; height: number };

/** The size of `image` when it is scaled to fit inside `viewport`. */
export function fitImageSize(image: Size, viewport: Size): Size {
  const scale = Math.min(viewport.width / image.width, viewport.height / image.height);
  return { width: image.width * scale, height: image.height * scale };
}

/** Limits `offset` along one axis, so that no edge of the image moves inside the viewport. */
export function clampOffset(offset: number, imageLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = Math.max(0, (imageLength - viewportLength) / 2);
  return Math.min(maxOffset, Math.max(-maxOffset, offset));
}

/** The offset that keeps the point at `focus` still while the scale is multiplied by `factor`. */
export function calculateZoomOffset(offset: number, focus: number, factor: number): number {
  'worklet';
  return focus - (focus - offset) * factor;
}
