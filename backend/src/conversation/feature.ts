import type { Feature } from '../feature.ts';

export const conversationFeature: Feature = {};
