// PENDING
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/screen';
import { EmptyState } from '@/components/ui/states';

export function StudentView(): ReactElement {
  return (
    <Screen title="Profile">
      <EmptyState icon="construct-outline" title="Profile" />
    </Screen>
  );
}
