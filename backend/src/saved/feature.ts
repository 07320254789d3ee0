import type { Feature } from '../feature.ts';

export const savedFeature: Feature = {};
