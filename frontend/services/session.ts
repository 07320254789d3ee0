import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Me } from '@student-social/contract/accounts';
import { failedWith } from '@/lib/api-error';
import { useSessionStore } from '@/stores/session';
import { closeAccount, openAccount } from './account-storage';
import { authHeaders, callApi, request, sessionHooks } from './http';
import { onOtherTabChange } from './other-tabs';
import { readToken, USES_COOKIE, writeToken } from './token-store';

const ME_KEY = 'signed-in-account';
const PENDING_SIGN_OUT_KEY = 'pending-sign-out';

let signOutPending = false;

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
export async function forgetSession({ erase }: { erase: boolean }): Promise<void> {
  useSessionStore.setState({ me: null, token: null, ready: true });
  await Promise.all([AsyncStorage.removeItem(ME_KEY), closeAccount({ erase })]);
}

/** A sign-out made offline reaches the server before any other request does. */
async function finishSignOut(): Promise<void> {
  if (!signOutPending) return;
  await request('POST /auth/sign-out', {}, authHeaders(await readToken())).catch((error: unknown) => {
    if (!failedWith(error, 'signed_out')) throw error;
  });
  if (!signOutPending) return;
  signOutPending = false;
  await Promise.all([writeToken(null), AsyncStorage.removeItem(PENDING_SIGN_OUT_KEY)]);
}

export async function signOut(): Promise<void> {
  signOutPending = true;
  await AsyncStorage.setItem(PENDING_SIGN_OUT_KEY, 'true');
  await forgetSession({ erase: true });
  await syncSession();
}

/** Asks the server who is signed in. Getting no answer changes nothing. */
export async function syncSession(): Promise<void> {
  try {
    if (signOutPending) await finishSignOut();
    else if (USES_COOKIE || useSessionStore.getState().token) {
      const me = await callApi('GET /me');
      if (!signOutPending) await rememberMe(me);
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
  if (signOutPending) await forgetSession({ erase: true });
  else if (stored && (token || USES_COOKIE)) {
    useSessionStore.setState({ token });
    await rememberMe(JSON.parse(stored) as Me);
  } else if (useSessionStore.getState().me) await forgetSession({ erase: false });
}

/** Opens the stored account at once, so that the app starts offline, then checks it with the server. */
export async function restoreSession(): Promise<void> {
  sessionHooks.beforeRequest = finishSignOut;
  sessionHooks.onSignedOut = () => void forgetSession({ erase: false });
  onOtherTabChange([ME_KEY, PENDING_SIGN_OUT_KEY], () => void readStoredSession());

  await readStoredSession();
  await syncSession();
  useSessionStore.setState({ ready: true });
}
