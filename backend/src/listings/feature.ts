import type { Feature } from '../feature.ts';

export const listingsFeature: Feature = {};
