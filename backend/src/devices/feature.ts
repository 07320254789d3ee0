import type { Feature } from '../feature.ts';

export const devicesFeature: Feature = {};
