import type { Feature } from '../feature.ts';

export const mediaFeature: Feature = {};
