/** Sample content for every read that a screen makes, held to the contract's schemas. */
import { routes } from '@student-social/contract/routes';
import { answerRequests, SAMPLE_ME } from './render';

const idOf = (number) => `00000000-0000-7000-8000-${String(number).padStart(12, '0')}`;
const inHours = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();
const page = (...items) => ({ items, nextCursor: null });

export const IDS = { selma: idOf(2), post: idOf(3), listing: idOf(4), event: idOf(5), chat: idOf(6) };

const createdAt = inHours(-2);
const campusId = 'unam-rundu';
const unam = { institution: 'University of Namibia', institutionShort: 'UNAM', studentDomains: ['students.unam.na'] };
const selma = { id: IDS.selma, handle: 'selma', displayName: 'Selma ǁGaroës', campusId, avatarUrl: 'aa/selma.webp' };
const student = { ...selma, studyField: 'Nursing', year: 3 };
const bySelma = { authorId: selma.id, author: selma, campusId, status: 'visible', createdAt };
const photo = {
  kind: 'image',
  path: 'aa/photo.webp',
  width: 1600,
  height: 1067,
  durationSec: null,
  thumbPath: 'aa/small.webp',
  blurhash: null,
};
const video = { ...photo, kind: 'video', path: 'aa/clip.mp4', durationSec: 12 };

const post = {
  ...bySelma,
  id: IDS.post,
  text: 'Study group at five, @sample. Notes: https://example.com/notes',
  media: [photo],
  reactionCounts: { like: 3, love: 1 },
  commentCount: 1,
  campusReach: 2,
  myReaction: 'like',
  saved: true,
};
const posts = page(
  post,
  { ...post, id: idOf(7), text: '', media: [video], myReaction: null },
  { id: idOf(8), status: 'hidden', removed: true },
);

const listing = {
  id: IDS.listing,
  sellerId: selma.id,
  seller: selma,
  campusId,
  title: 'Anatomy textbook',
  category: 'textbooks',
  priceNad: 450.5,
  condition: 'good',
  description: 'Some pencil marks',
  photos: [photo, { ...photo, path: 'aa/back.webp' }],
  isMonthlyRent: false,
  availableFrom: null,
  status: 'active',
  saved: false,
  createdAt,
  updatedAt: createdAt,
};

const event = {
  id: IDS.event,
  organiserId: selma.id,
  organiser: selma,
  campusId,
  title: 'Netball final',
  category: 'sports',
  startsAt: inHours(24),
  endsAt: inHours(26),
  venue: 'Court 2',
  description: 'Bring water',
  coverPath: photo.path,
  cover: photo,
  capacity: 40,
  interestedCount: 0,
  goingCount: 12,
  myResponse: 'going',
  saved: false,
  status: 'scheduled',
  createdAt,
};

const message = {
  id: idOf(9),
  chatId: IDS.chat,
  seq: 1,
  senderId: selma.id,
  clientId: 'sample-message',
  text: 'Still for sale',
  imagePath: photo.path,
  image: photo,
  readBy: [],
  status: 'visible',
  sentAt: createdAt,
};
const chat = {
  id: IDS.chat,
  memberIds: [SAMPLE_ME.id, selma.id],
  other: selma,
  listingId: listing.id,
  listing: { ...listing, photo },
  lastMessage: message,
  lastMessageAt: createdAt,
  unreadCount: 1,
  otherReadSeq: 1,
  closed: null,
  blockedByMe: false,
};

const report = {
  id: idOf(10),
  reporterId: selma.id,
  reporter: selma,
  targetType: 'post',
  targetId: post.id,
  reason: 'scam',
  note: 'Asks for a deposit',
  status: 'open',
  createdAt,
  preview: { text: 'Cheap rooms', media: [photo] },
};

const profile = {
  ...student,
  bio: 'Netball and night shifts',
  verified: true,
  createdAt,
  counts: { posts: 3, onSale: 1, sold: 0 },
};

const READS = {
  '/operator': { contact: 'help@example.com' },
  '/campuses': page(
    { ...unam, id: SAMPLE_ME.campusId, name: 'Main Campus', town: 'Windhoek' },
    { ...unam, id: campusId, name: 'Rundu Campus', town: 'Rundu' },
  ),
  '/campuses/activity': { postsThisWeek: { [campusId]: 3 } },
  '/me/badges': { notifications: 1, messages: 1, reports: 0 },
  '/me/blocks': page(selma),
  '/me/notifications': page({
    id: idOf(11),
    kind: 'comment',
    targetId: post.id,
    actors: [selma],
    actorCount: 1,
    excerpt: 'Count me in',
    unread: true,
    createdAt,
  }),
  '/me/suggested-students': { reason: 'same_field', ...page(student) },
  '/posts': posts,
  '/posts/:id': post,
  '/posts/:id/comments': page({ ...bySelma, id: idOf(12), postId: post.id, clientId: null, text: 'Count me in' }),
  '/stories/authors': page({ ...selma, hasUnseen: true, expiresAt: inHours(22) }),
  '/stories': page({ ...bySelma, id: idOf(13), media: photo, seen: false, viewCount: null, expiresAt: inHours(22) }),
  '/listings': page(listing),
  '/listings/:id': listing,
  '/events': page(event),
  '/events/:id': event,
  '/chats': page(chat),
  '/chats/:id': chat,
  '/chats/:id/messages': page(message),
  '/profiles/:handle': profile,
  '/users/:id': { ...profile, ...SAMPLE_ME },
  '/users/:id/posts': posts,
  '/users/:id/listings': page(listing),
  '/me/saved': page({ ...post, targetType: 'post', targetId: post.id, savedAt: createdAt, savedPriceNad: null }),
  '/me/saved/counts': { post: 1, event: 0, listing: 0 },
  '/reports': page({ ...report, author: selma, reportCount: 1, reports: [report] }),
};

/** Answers the app's reads, whichever sample id they name. */
export function serveSamples(me) {
  const replies = Object.entries({ ...READS, ...(me && { '/me': me }) }).flatMap(([path, reply]) => {
    const checked = routes[`GET ${path}`].response.parse(reply);
    return [...Object.values(IDS), SAMPLE_ME.id, selma.handle].map((id) => [
      `GET ${path.replace(/:\w+/, id)}`,
      checked,
    ]);
  });
  return answerRequests(Object.fromEntries(replies));
}
