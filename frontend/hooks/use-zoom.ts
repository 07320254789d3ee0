import type { Size } from '@student-social/contract/media-rules';
import { useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import { keptInFrame, moved, UNZOOMED, type Point, type Zoom } from '@/lib/zoom';

const DOUBLE_TAP = { withinMs: 300, slop: 10, scale: 2.5 };
const WHEEL_POINTS_PER_DOUBLING = 300;

interface Fingers extends Point {
  count: number;
  spread: number;
}

interface Options {
  frame: Size;
  /** The picture's size in the frame before any zoom. */
  shown: Size;
  /** The frame's centre on the page. */
  centre?: Point;
  /** Takes one-finger drags while the picture is not zoomed, in place of moving it. */
  onSwipe?(distance: Point, released: boolean): void;
}

interface Zooming {
  zoom: Zoom;
  /** Around the centre. */
  zoomBy(factor: number): void;
  moveBy(distance: Point): void;
  reset(): void;
  /** For the view that takes the touches. */
  gestures: ViewProps;
}

/** Pinch, drag, double tap and mouse wheel, through the responder system that phones and the web share. */
export function useZoom({ frame, shown, centre, onSwipe }: Options): Zooming {
  const [zoom, setZoom] = useState(UNZOOMED);
  const touch = useRef<{ first: Fingers; last: Fingers; swiping: boolean; pinched: boolean }>(undefined);
  const lastTapAt = useRef(-Infinity);

  // Without a known centre, zooming is around the middle of the frame.
  const anchorAt = ({ x, y }: Point): Point => (centre ? { x: x - centre.x, y: y - centre.y } : UNZOOMED);

  function change(factor: number, from: Point, by: Point = UNZOOMED): void {
    const to = { x: from.x + by.x, y: from.y + by.y };
    setZoom((current) => keptInFrame(moved(current, factor, from, to), shown, frame));
  }

  function begin(event: GestureResponderEvent): boolean {
    const first = fingersOf(event);
    touch.current = { first, last: first, swiping: onSwipe !== undefined && zoom.scale === 1, pinched: false };
    // On Android this keeps a native parent from taking the gesture.
    return true;
  }

  function follow(event: GestureResponderEvent): void {
    if (!touch.current) return;
    const { first, last, swiping, pinched } = touch.current;
    const now = fingersOf(event);
    touch.current = { first, last: now, swiping: swiping && now.count === 1, pinched: pinched || now.count > 1 };
    if (swiping) onSwipe?.(now.count === 1 ? between(first, now) : UNZOOMED, false);
    else if (now.count === last.count) change(now.spread / last.spread, anchorAt(last), between(last, now));
  }

  function end({ nativeEvent: { timestamp } }: GestureResponderEvent): void {
    if (!touch.current) return;
    const { first, last, swiping, pinched } = touch.current;
    const distance = between(first, last);
    if (swiping) onSwipe?.(distance, true);
    if (pinched || Math.hypot(distance.x, distance.y) > DOUBLE_TAP.slop) return;
    const isSecondTap = timestamp - lastTapAt.current < DOUBLE_TAP.withinMs;
    lastTapAt.current = isSecondTap ? -Infinity : timestamp;
    if (isSecondTap) change(zoom.scale > 1 ? 0 : DOUBLE_TAP.scale, anchorAt(last));
  }

  const gestures = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: begin,
    onResponderMove: follow,
    onResponderRelease: end,
    onResponderTerminate: end,
    onWheel: ({ deltaY, pageX, pageY }: WheelEvent) =>
      change(2 ** (-deltaY / WHEEL_POINTS_PER_DOUBLING), anchorAt({ x: pageX, y: pageY })),
  };

  return {
    zoom,
    zoomBy: (factor) => change(factor, UNZOOMED),
    moveBy: (distance) => change(1, UNZOOMED, distance),
    reset: () => setZoom(UNZOOMED),
    gestures,
  };
}

const between = (from: Point, to: Point): Point => ({ x: to.x - from.x, y: to.y - from.y });

function fingersOf({ nativeEvent }: GestureResponderEvent): Fingers {
  const [one = nativeEvent, two] = nativeEvent.touches;
  if (!two) return { count: 1, spread: 1, x: one.pageX, y: one.pageY };
  const spread = Math.max(1, Math.hypot(one.pageX - two.pageX, one.pageY - two.pageY));
  return { count: 2, spread, x: (one.pageX + two.pageX) / 2, y: (one.pageY + two.pageY) / 2 };
}
