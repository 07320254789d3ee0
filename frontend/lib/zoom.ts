/** The geometry of a picture that is moved and zoomed inside a frame. Points are measured from the frame's centre. */
import type { Size } from '@student-social/contract/media-rules';

export const MAX_ZOOM = 4;

export interface Point {
  x: number;
  y: number;
}

export interface Zoom extends Point {
  scale: number;
}

export interface Area extends Size {
  left: number;
  top: number;
}

export const UNZOOMED: Zoom = { x: 0, y: 0, scale: 1 };

export const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));

export function fitted(picture: Size, frame: Size, fit: 'contain' | 'cover'): Size {
  const pick = fit === 'contain' ? Math.min : Math.max;
  const scale = pick(frame.width / picture.width, frame.height / picture.height);
  return { width: picture.width * scale, height: picture.height * scale };
}

/** Scales by `factor`, and brings what was under `from` to `to`. */
export function moved(zoom: Zoom, factor: number, from: Point = UNZOOMED, to: Point = from): Zoom {
  const scale = clamp(zoom.scale * factor, 1, MAX_ZOOM);
  const growth = scale / zoom.scale;
  return { scale, x: to.x - (from.x - zoom.x) * growth, y: to.y - (from.y - zoom.y) * growth };
}

/** An edge of the picture never comes further into the frame than it must. */
export function keptInFrame({ x, y, scale }: Zoom, shown: Size, frame: Size): Zoom {
  const slackX = Math.max(0, (shown.width * scale - frame.width) / 2);
  const slackY = Math.max(0, (shown.height * scale - frame.height) / 2);
  return { scale, x: clamp(x, -slackX, slackX), y: clamp(y, -slackY, slackY) };
}

/** The part of the picture, in its own pixels, that fills the frame. */
export function areaInFrame({ x, y, scale }: Zoom, picture: Size, frame: Size): Area {
  const perPoint = picture.width / (fitted(picture, frame, 'cover').width * scale);
  const [width, height] = [frame.width * perPoint, frame.height * perPoint];
  return {
    width,
    height,
    left: (picture.width - width) / 2 - x * perPoint,
    top: (picture.height - height) / 2 - y * perPoint,
  };
}
