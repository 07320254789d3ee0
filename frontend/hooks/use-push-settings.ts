import { useEffect, useState } from 'react';
import { messageOf } from '@/lib/api-error';
import type { PushPermission } from '@/lib/push';
import { setPushWanted } from '@/services/push';
import { pushGateway } from '@/services/push-gateway';
import { showToast } from '@/stores/overlays';
import { usePushStore } from '@/stores/push';
import { useAppActive } from './use-app-active';

interface PushSettings {
  on: boolean;
  permission: PushPermission | undefined;
  setOn(on: boolean): void;
  sendTest(): void;
  openSystemSettings?(): void;
}

const TEST_NOTICE = { title: 'Test notification', body: 'New messages will look like this.' };

export function usePushSettings(): PushSettings {
  const wanted = usePushStore((state) => state.wanted);
  const [permission, setPermission] = useState<PushPermission>();
  // The student may have come back from the system's settings.
  const active = useAppActive();
  useEffect(() => void pushGateway.permission().then(setPermission), [active]);

  async function switchTo(on: boolean): Promise<void> {
    await setPushWanted(on);
    setPermission(await pushGateway.permission());
  }

  async function sendTest(): Promise<void> {
    await pushGateway.register();
    const now = await pushGateway.permission();
    setPermission(now);
    if (now === 'granted') await pushGateway.show(TEST_NOTICE);
    showToast(now === 'granted' ? 'Test notification sent' : 'Allow notifications first');
  }

  const explain = (error: unknown): void => showToast(messageOf(error));
  return {
    on: wanted && permission === 'granted',
    permission,
    setOn: (on) => void switchTo(on).catch(explain),
    sendTest: () => void sendTest().catch(explain),
    openSystemSettings: pushGateway.openSystemSettings,
  };
}
