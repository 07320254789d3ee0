import type { CodeSent, Me, ProfileInput, SignedIn } from '@student-social/contract/accounts';
import type { RouteInput } from '@student-social/contract/routes';
import { patchCached } from '@/services/cache';
import { callApi } from '@/services/http';
import { beginSession, leaveDeletedAccount, rememberMe } from '@/services/session';
import { showToast } from '@/stores/overlays';
import { useTypedEmailStore } from '@/stores/typed-email';

interface AccountActions {
  requestCode(email: string): Promise<CodeSent>;
  signInWithCode(body: RouteInput<'POST /auth/code/verify'>['body']): Promise<void>;
  signInWithPassword(body: RouteInput<'POST /auth/sign-in'>['body']): Promise<void>;
  saveProfile(body: ProfileInput): Promise<Me>;
  savePassword(body: RouteInput<'PUT /me/password'>['body']): Promise<void>;
  requestStudentCode(email: string): Promise<CodeSent>;
  confirmStudentEmail(body: RouteInput<'POST /me/student-email/verify'>['body']): Promise<Me>;
  deleteAccount(accountId: string): Promise<void>;
}

async function enter(session: SignedIn): Promise<void> {
  await beginSession(session);
  useTypedEmailStore.setState({ email: '' });
}

/** The student's own name, picture and mark change on every screen at once. */
async function showEverywhere(me: Me): Promise<Me> {
  const { handle, displayName, campusId, studyField, year, bio, avatarUrl, verified } = me;
  patchCached<Me>(me.id, { handle, displayName, campusId, studyField, year, bio, avatarUrl, verified });
  await rememberMe(me);
  return me;
}

const actions: AccountActions = {
  requestCode: (email) => callApi('POST /auth/code/request', { body: { email } }),
  signInWithCode: (body) => callApi('POST /auth/code/verify', { body }).then(enter),
  signInWithPassword: (body) => callApi('POST /auth/sign-in', { body }).then(enter),
  saveProfile: (body) => callApi('PUT /me/profile', { body }).then(showEverywhere),
  savePassword: (body) => callApi('PUT /me/password', { body }).then(rememberMe),
  requestStudentCode: (email) => callApi('POST /me/student-email/request', { body: { email } }),
  confirmStudentEmail: (body) => callApi('POST /me/student-email/verify', { body }).then(showEverywhere),
  async deleteAccount(accountId) {
    await callApi('DELETE /me');
    await leaveDeletedAccount(accountId);
    showToast('Your account has been deleted');
  },
};

export function useAccountActions(): AccountActions {
  return actions;
}
