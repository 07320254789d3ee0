import { usePushStore } from '@/stores/push';
import { callApi } from './http';
import { pushGateway } from './push-gateway';

async function register(): Promise<void> {
  const device = await pushGateway.register();
  // Every start posts the token again, so one that gets no answer now is not lost.
  if (device) void callApi('POST /me/devices', { body: device }).catch(() => undefined);
}

export async function wantedAnd(permission: 'granted' | 'undetermined'): Promise<boolean> {
  return usePushStore.getState().wanted && (await pushGateway.permission()) === permission;
}

export async function setPushWanted(wanted: boolean): Promise<void> {
  usePushStore.setState({ wanted });
  if (wanted) await register();
  else void callApi('DELETE /me/devices').catch(() => undefined);
}

/** Never prompts. */
export async function renewPushToken(): Promise<void> {
  if (await wantedAnd('granted')) await register();
}

/** For the moment a student first has a reply to wait for. Whoever has answered before is not asked again. */
export async function offerNotifications(): Promise<void> {
  if (await wantedAnd('undetermined')) await register();
}
