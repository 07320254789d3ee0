import type { Feature } from '../feature.ts';

export const profilesFeature: Feature = {};
