import { RECEIPT_MAX_EDGE } from '@timecard/domain';

import type { Region, Size } from '@/services/photos';

export const EDGES = ['top', 'bottom', 'left', 'right'] as const;
export type Edge = (typeof EDGES)[number];

/** The part of a photo to keep. Each edge is a share of the photo's width or height. */
export type Frame = Record<Edge, number>;

/** A place on the photo, in the same shares. */
export interface Point {
  x: number;
  y: number;
}

/** An edge, or the two that meet in a corner. */
export type Grip = readonly Edge[];

export const WHOLE_PHOTO: Frame = { top: 0, bottom: 1, left: 0, right: 1 };

export const CORNERS: Grip[] = [
  ['top', 'left'],
  ['top', 'right'],
  ['bottom', 'left'],
  ['bottom', 'right'],
];

const SMALLEST_SHARE = 0.15;
const TRIM_STEP = 0.05;

const isLevel = (edge: Edge): boolean => edge === 'top' || edge === 'bottom';

export function pointOf(frame: Frame, grip: Grip): Point {
  const middle = { x: (frame.left + frame.right) / 2, y: (frame.top + frame.bottom) / 2 };
  return grip.reduce((point, edge) => ({ ...point, [isLevel(edge) ? 'y' : 'x']: frame[edge] }), middle);
}

export function nearestCorner(frame: Frame, { x, y }: Point): Grip {
  const middle = pointOf(frame, []);
  return [y < middle.y ? 'top' : 'bottom', x < middle.x ? 'left' : 'right'];
}

/** The frame with a grip taken as near the point as the photo and the other edges allow. */
export function moved(frame: Frame, grip: Grip, { x, y }: Point): Frame {
  const limits: Record<Edge, [number, number]> = {
    top: [0, frame.bottom - SMALLEST_SHARE],
    bottom: [frame.top + SMALLEST_SHARE, 1],
    left: [0, frame.right - SMALLEST_SHARE],
    right: [frame.left + SMALLEST_SHARE, 1],
  };
  return grip.reduce((next, edge) => {
    const [least, most] = limits[edge];
    return { ...next, [edge]: Math.min(Math.max(isLevel(edge) ? y : x, least), most) };
  }, frame);
}

/** One step in from an edge. */
export function trimmed(frame: Frame, edge: Edge): Frame {
  const place = frame[edge] + (edge === 'top' || edge === 'left' ? TRIM_STEP : -TRIM_STEP);
  return moved(frame, [edge], { x: place, y: place });
}

/** The same part of the photo after a quarter turn clockwise. */
export const turned = ({ top, bottom, left, right }: Frame): Frame => ({
  top: left,
  bottom: right,
  left: 1 - bottom,
  right: 1 - top,
});

export function regionOf(frame: Frame, { width, height }: Size): Region {
  const originX = Math.floor(frame.left * width);
  const originY = Math.floor(frame.top * height);
  return {
    originX,
    originY,
    width: Math.max(1, Math.round(frame.right * width) - originX),
    height: Math.max(1, Math.round(frame.bottom * height) - originY),
  };
}

/** The largest size of the same shape that fits the room. */
export function fitted({ width, height }: Size, room: Size): Size {
  const scale = Math.min(room.width / width, room.height / height);
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Never enlarged. */
export const receiptSizeOf = (region: Size): Size =>
  fitted(region, {
    width: Math.min(region.width, RECEIPT_MAX_EDGE),
    height: Math.min(region.height, RECEIPT_MAX_EDGE),
  });
