// PENDING
import type { ReactElement } from 'react';
import { TabScreen } from '@/components/shell/tab-screen';
import { EmptyState } from '@/components/ui/states';

export function ProfileView(): ReactElement {
  return (
    <TabScreen>
      <EmptyState icon="construct-outline" title="Profile" />
    </TabScreen>
  );
}
