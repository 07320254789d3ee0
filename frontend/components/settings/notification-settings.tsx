import type { ReactElement } from 'react';
import { ListRow, RowGroup, SwitchRow } from '@/components/ui/list-row';
import { usePushSettings } from '@/hooks/use-push-settings';

const BADGES_WORK = 'Unread badges still work.';

/** The "Notifications" group of Settings. */
export function NotificationSettings(): ReactElement {
  const { on, permission, setOn, sendTest, openSystemSettings } = usePushSettings();
  const where = openSystemSettings ? "your phone's settings" : "your browser's settings for this site";
  const details = {
    denied: `Blocked. Allow notifications in ${where}. ${BADGES_WORK}`,
    unavailable: `This browser can't show notifications here. ${BADGES_WORK}`,
  };
  const refused = permission === 'denied' || permission === 'unavailable';

  return (
    <RowGroup title="Notifications">
      <SwitchRow
        icon="notifications-outline"
        label="Message notifications"
        detail={refused ? details[permission] : 'For new messages, while the app is running'}
        value={on}
        onChange={setOn}
      />
      {permission === 'denied' && openSystemSettings && (
        <ListRow icon="settings-outline" label="Open phone settings" onPress={openSystemSettings} />
      )}
      <ListRow icon="paper-plane-outline" label="Send a test notification" trailing={null} onPress={sendTest} />
    </RowGroup>
  );
}
