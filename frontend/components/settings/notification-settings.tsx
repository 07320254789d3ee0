// PENDING
import type { ReactElement } from 'react';
/** The "Notifications" group of Settings. */
export function NotificationSettings(): ReactElement | null {
  return null;
}
