export const REACTION_TYPES = ['like', 'love', 'laugh', 'wow', 'sad'] as const;
export type ReactionType = (typeof REACTION_TYPES)[number];

export const USER_STATUSES = ['active', 'suspended', 'deleted'] as const;
export const CONTENT_STATUSES = ['visible', 'hidden', 'deleted'] as const;

export const MEDIA_KINDS = ['image', 'video'] as const;
export const MEDIA_PURPOSES = ['post', 'story', 'listing', 'event', 'avatar', 'message'] as const;
export type MediaPurpose = (typeof MEDIA_PURPOSES)[number];
export const UPLOAD_STATUSES = ['processing', 'ready', 'failed'] as const;

export const EVENT_CATEGORIES = ['party', 'workshop', 'career', 'tech_talk', 'study', 'sports', 'other'] as const;
export type EventCategory = (typeof EVENT_CATEGORIES)[number];
export const EVENT_STATUSES = ['scheduled', 'cancelled', 'ended', 'hidden'] as const;
export const RESPONSE_KINDS = ['interested', 'going'] as const;
export type ResponseKind = (typeof RESPONSE_KINDS)[number];

export const LISTING_CATEGORIES = [
  'textbooks',
  'laptops',
  'bags',
  'fashion',
  'furniture',
  'rooms',
  'gadgets',
  'other',
] as const;
export type ListingCategory = (typeof LISTING_CATEGORIES)[number];
export const LISTING_CONDITIONS = ['new', 'like_new', 'good', 'fair'] as const;
export type ListingCondition = (typeof LISTING_CONDITIONS)[number];
export const SALE_STATUSES = ['active', 'reserved', 'sold'] as const;
export type SaleStatus = (typeof SALE_STATUSES)[number];
export const LISTING_STATUSES = [...SALE_STATUSES, 'hidden', 'deleted'] as const;

export const SAVED_TYPES = ['post', 'event', 'listing'] as const;
export type SavedType = (typeof SAVED_TYPES)[number];

export const NOTIFICATION_KINDS = ['comment', 'reaction', 'thread', 'event_cancelled'] as const;

export const REPORT_TARGETS = ['post', 'comment', 'story', 'event', 'listing', 'user', 'message'] as const;
export type ReportTarget = (typeof REPORT_TARGETS)[number];
export const REPORT_REASONS = ['spam', 'harassment', 'scam', 'inappropriate', 'other'] as const;
export const REPORT_STATUSES = ['open', 'dismissed', 'actioned'] as const;
export const REPORT_ACTIONS = ['dismiss', 'hide', 'suspend'] as const;
