// PENDING
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/screen';
import { EmptyState } from '@/components/ui/states';

export function NotificationsView(): ReactElement {
  return (
    <Screen title="Notifications">
      <EmptyState icon="construct-outline" title="Notifications" />
    </Screen>
  );
}
