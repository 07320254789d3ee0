import { UPLOAD_IN_USE } from '@student-social/contract/media-rules';
import { failedWith } from '@/lib/api-error';
import type { Attachment } from '@/lib/attachment';
import { randomId } from '@/lib/random-id';
import { noteUploaded } from '@/stores/uploads';

export interface Publication<Made> {
  attachments: Attachment[];
  /** That of any earlier try, which may have arrived unanswered. */
  clientId: string;
  /** Stores the draft's new id, so that a retry uses it too. */
  keepClientId(clientId: string): void;
  create(paths: string[], clientId: string): Promise<Made>;
  /** False for an earlier try's record that can no longer stand for the draft, such as a sold listing. */
  stands?(record: Made): boolean;
}

function isSpentTry(failure: unknown): boolean {
  return failedWith(failure, 'not_found') || (failedWith(failure, 'invalid') && failure.message === UPLOAD_IN_USE);
}

/**
 * Uploads a draft's files and creates its record, or resolves to null when cancelled. If an earlier try made a record
 * that is over or gone, or that holds these uploads, the draft starts again with an id and uploads of its own.
 */
export async function publishDraft<Made>(
  { attachments, clientId, keepClientId, create, stands = () => true }: Publication<Made>,
  upload: (attachments: Attachment[]) => Promise<string[] | null>,
): Promise<Made | null> {
  async function attempt(id: string): Promise<Made | null> {
    const paths = await upload(attachments);
    return paths && create(paths, id);
  }

  try {
    const record = await attempt(clientId);
    if (!record || stands(record)) return record;
  } catch (failure) {
    if (!isSpentTry(failure)) throw failure;
  }
  for (const { key } of attachments) noteUploaded(key, undefined);
  const renewed = randomId();
  keepClientId(renewed);
  return attempt(renewed);
}
