import type { Feature } from './feature.ts';
import { accountsFeature } from './accounts/feature.ts';
import { campusesFeature } from './campuses/feature.ts';
import { chatsFeature } from './chats/feature.ts';
import { conversationFeature } from './conversation/feature.ts';
import { devicesFeature } from './devices/feature.ts';
import { eventsFeature } from './events/feature.ts';
import { listingsFeature } from './listings/feature.ts';
import { mediaFeature } from './media/feature.ts';
import { notificationsFeature } from './notifications/feature.ts';
import { postsFeature } from './posts/feature.ts';
import { profilesFeature } from './profiles/feature.ts';
import { safetyFeature } from './safety/feature.ts';
import { savedFeature } from './saved/feature.ts';
import { storiesFeature } from './stories/feature.ts';
import { studentsFeature } from './students/feature.ts';
import { systemFeature } from './system/feature.ts';

export const FEATURES: Feature[] = [
  accountsFeature,
  campusesFeature,
  chatsFeature,
  conversationFeature,
  devicesFeature,
  eventsFeature,
  listingsFeature,
  mediaFeature,
  notificationsFeature,
  postsFeature,
  profilesFeature,
  safetyFeature,
  savedFeature,
  storiesFeature,
  studentsFeature,
  systemFeature,
];
