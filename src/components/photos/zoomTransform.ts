import {clampNumber} from '../../utils/numbers';
import type {Size} from './types';

const MAX_SCALE = 5;

export type Point = {x: number; y: number};

/** A scale about the frame's center, followed by a translation in points. */
export type ZoomTransform = Point & {scale: number};

export const IDENTITY_TRANSFORM: ZoomTransform = {scale: 1, x: 0, y: 0};

/** Returns the largest size with the aspect ratio of `content` that fits in `frame`. */
export const fitSize = (content: Size, frame: Size): Size => {
  const scale = Math.min(
    frame.width / content.width,
    frame.height / content.height,
  );
  return {width: content.width * scale, height: content.height * scale};
};

/** Scales by `factor` and keeps the pixel under `focalPoint`, a point in `frame`, fixed. */
export const zoomAtPoint = (
  transform: ZoomTransform,
  factor: number,
  focalPoint: Point,
  frame: Size,
): ZoomTransform => {
  const scale = clampNumber(transform.scale * factor, 1, MAX_SCALE);
  const ratio = scale / transform.scale;
  const focalX = focalPoint.x - frame.width / 2;
  const focalY = focalPoint.y - frame.height / 2;
  return {
    scale,
    x: focalX + (transform.x - focalX) * ratio,
    y: focalY + (transform.y - focalY) * ratio,
  };
};

/** Limits the translation to the part of the scaled `content` that overflows `frame`. */
export const clampTranslation = (
  {scale, x, y}: ZoomTransform,
  content: Size,
  frame: Size,
): ZoomTransform => {
  const maxX = Math.max(content.width * scale - frame.width, 0) / 2;
  const maxY = Math.max(content.height * scale - frame.height, 0) / 2;
  return {
    scale,
    x: clampNumber(x, -maxX, maxX),
    y: clampNumber(y, -maxY, maxY),
  };
};
