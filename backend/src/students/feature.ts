import type { Feature } from '../feature.ts';

export const studentsFeature: Feature = {};
