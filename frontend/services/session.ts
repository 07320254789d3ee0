import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Me } from '@student-social/contract/accounts';
import { failedWith } from '@/lib/api-error';
import { showToast } from '@/stores/overlays';
import { useSessionStore } from '@/stores/session';
import { closeAccount, openAccount } from './account-storage';
import { authHeaders, callApi, request, sessionHooks } from './http';
import { onOtherTabChange } from './other-tabs';
import { readToken, USES_COOKIE, writeToken } from './token-store';

const ME_KEY = 'signed-in-account';
/** Holds the account's id until the server has heard of its sign-out. */
const PENDING_SIGN_OUT_KEY = 'pending-sign-out';

let signOutPending = false;
let revoking: Promise<void> | undefined;

/** Records the account, after a sign-in or when its profile changed. */
export async function rememberMe(me: Me): Promise<void> {
  await openAccount(me.id);
  useSessionStore.setState({ me, ready: true });
  await AsyncStorage.setItem(ME_KEY, JSON.stringify(me));
}

export async function beginSession({ token, user }: { token?: string; user: Me }): Promise<void> {
  await writeToken(token ?? null);
  useSessionStore.setState({ token: token ?? null });
  await rememberMe(user);
}

/** Leaves the account on this device. Without `erase`, its drafts and unsent messages wait for its next sign-in. */
async function forgetSession({ erase }: { erase: boolean }): Promise<void> {
  useSessionStore.setState({ me: null, token: null, ready: true });
  await Promise.all([AsyncStorage.removeItem(ME_KEY), closeAccount({ erase })]);
}

/** The server no longer knows this session. */
async function dropEndedSession(): Promise<void> {
  showToast("You've been signed out. Sign in again to continue");
  await Promise.all([forgetSession({ erase: false }), writeToken(null)]);
}

/** Leaves the account and removes all that this device keeps for it, even when it is no longer open. */
async function eraseFromDevice(accountId: string): Promise<void> {
  await openAccount(accountId);
  await forgetSession({ erase: true });
}

export async function leaveDeletedAccount(accountId: string): Promise<void> {
  await Promise.all([eraseFromDevice(accountId), writeToken(null)]);
}

async function revokeSession(): Promise<void> {
  await request('POST /auth/sign-out', {}, authHeaders(await readToken())).catch((error: unknown) => {
    if (!failedWith(error, 'signed_out')) throw error;
  });
  await writeToken(null);
  await AsyncStorage.removeItem(PENDING_SIGN_OUT_KEY);
  signOutPending = false;
}

/**
 * A sign-out made offline reaches the server before any other request does.
 * Callers share one attempt: a second could arrive late and end the next student's session.
 */
async function finishSignOut(): Promise<void> {
  if (signOutPending) await (revoking ??= revokeSession().finally(() => (revoking = undefined)));
}

export async function signOut(): Promise<void> {
  const { me } = useSessionStore.getState();
  if (!me) return;
  await AsyncStorage.setItem(PENDING_SIGN_OUT_KEY, me.id);
  signOutPending = true;
  await eraseFromDevice(me.id);
  await syncSession();
}

/** Asks the server who is signed in. Getting no answer changes nothing. */
export async function syncSession(): Promise<void> {
  const before = useSessionStore.getState();
  try {
    if (signOutPending) await finishSignOut();
    else if (USES_COOKIE || before.token) {
      const me = await callApi('GET /me');
      // A slow answer must not undo a sign-out, a sign-in or a saved profile that came after it was asked for.
      if (useSessionStore.getState().me === before.me) await rememberMe(me);
    }
  } catch {
    // A refusal has already ended the session, and anything else is tried again on reconnect.
  }
}

async function readStoredSession(): Promise<void> {
  const [stored, pending, token] = await Promise.all([
    AsyncStorage.getItem(ME_KEY),
    AsyncStorage.getItem(PENDING_SIGN_OUT_KEY),
    readToken(),
  ]);
  signOutPending = pending !== null;
  // Erased again, in case the app was closed halfway through signing out.
  if (pending !== null) await eraseFromDevice(pending);
  else if (stored && (token || USES_COOKIE)) {
    useSessionStore.setState({ token });
    await rememberMe(JSON.parse(stored) as Me);
  } else if (useSessionStore.getState().me) await forgetSession({ erase: false });
}

/** Opens the stored account at once, so that the app starts offline, then checks it with the server. */
export async function restoreSession(): Promise<void> {
  sessionHooks.beforeRequest = finishSignOut;
  sessionHooks.onSignedOut = () => void dropEndedSession();
  onOtherTabChange([ME_KEY, PENDING_SIGN_OUT_KEY], () => void readStoredSession());

  // A secure store that cannot be read, as after a restore from backup, means signing in again.
  await readStoredSession().catch(() => undefined);
  await syncSession();
  useSessionStore.setState({ ready: true });
}
