import type { ProfileInput } from '@student-social/contract/accounts';
import type { Attachment } from '@/lib/attachment';
import { createAccountStore } from './account-store';

interface SetupDraft {
  fields: Partial<Omit<ProfileInput, 'avatarPath'>>;
  avatar: Attachment | null;
}

export const EMPTY_SETUP: SetupDraft = { fields: {}, avatar: null };

/** What was entered in Profile setup. Android may close the app while the student takes their photo. */
export const useSetupDraftStore = createAccountStore('setup-draft', EMPTY_SETUP);
