import fc from 'fast-check';
import { expect, test } from 'vitest';
import { IMAGE_LIMITS } from './limits.ts';
import { reducedImageSize, uploadIdIn, videoLengthProblem } from './media-rules.ts';

test('a reduced photo fits the limit, is never enlarged, and keeps its shape to a pixel', () => {
  const side = fc.integer({ min: 1, max: 20_000 });
  fc.assert(
    fc.property(side, side, (width, height) => {
      const reduced = reducedImageSize({ width, height });
      const longEdge = Math.max(width, height);
      expect(Math.max(reduced.width, reduced.height)).toBe(Math.min(longEdge, IMAGE_LIMITS.longEdge));
      expect(Math.min(reduced.width, reduced.height)).toBeGreaterThan(0);
      expect(Math.abs(reduced.width * height - reduced.height * width)).toBeLessThanOrEqual(longEdge);
    }),
    { seed: 1 },
  );
});

test('a video may run a few frames over its limit', () => {
  expect(videoLengthProblem('post', 60.2)).toBeUndefined();
  expect(videoLengthProblem('story', 31)).toBe('A video in a story can be at most 30 seconds. This one is 31');
});

test('only a media path gives an upload id', () => {
  const id = '01a2e9bc-9e23-7313-8203-bdf8042d0d1d';
  expect(uploadIdIn(`1d/${id}.small.webp`)).toBe(id);
  for (const other of [`../1d/${id}.webp`, `1d/${id}.webp/..`, `1d/${id}`, 'deletion.lock'])
    expect(uploadIdIn(other)).toBeUndefined();
});
