import type { Feature } from '../feature.ts';

export const postsFeature: Feature = {};
