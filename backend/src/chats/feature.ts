import type { Feature } from '../feature.ts';

export const chatsFeature: Feature = {};
