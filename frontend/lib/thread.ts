import type { Chat, ThreadEntry } from '@student-social/contract/chats';
import { isRemoved } from '@student-social/contract/removed';

/** A message that the server has not acknowledged yet. */
export interface QueuedMessage {
  clientId: string;
  chatId: string;
  text: string;
  imagePath?: string;
  queuedAt: string;
  /** Why the server refused it. It waits here until the student retries or deletes it. */
  failure?: string;
}

export type ThreadRow =
  | { kind: 'day'; key: string; time: string }
  | { kind: 'stored'; key: string; entry: ThreadEntry }
  | { kind: 'queued'; key: string; queued: QueuedMessage };

/** A thread from top to bottom: stored messages by number, then the queue, with a line where a day starts. */
export function threadRows(entries: ThreadEntry[], queue: QueuedMessage[], myId: string): ThreadRow[] {
  const rows = new Map<string, ThreadRow>();
  function add(row: ThreadRow, time: string): void {
    if (rows.has(row.key)) return;
    const day = new Date(time).toDateString();
    if (!rows.has(day)) rows.set(day, { kind: 'day', key: day, time });
    rows.set(row.key, row);
  }

  for (const entry of [...entries].sort((a, b) => a.seq - b.seq)) {
    // An own message keeps its queued key, so it shows once even when its ack was lost.
    const key = entry.senderId === myId && !isRemoved(entry) ? `own:${entry.clientId}` : entry.id;
    add({ kind: 'stored', key, entry }, entry.sentAt);
  }
  for (const queued of queue) add({ kind: 'queued', key: `own:${queued.clientId}`, queued }, queued.queuedAt);
  return [...rows.values()];
}

export function chatTitle({ other }: Chat): string {
  return other?.displayName ?? 'Deleted user';
}

/** What a listing's chat is about, or null for a general chat. */
export function chatSubject({ listingId, listing }: Chat): string | null {
  if (!listing) return listingId && 'Listing removed';
  return isRemoved(listing) ? 'Content removed' : listing.title;
}

export function previewOf(entry: ThreadEntry): string {
  return isRemoved(entry) ? 'Content removed' : (entry.text?.replace(/\s+/g, ' ') ?? 'Photo');
}
