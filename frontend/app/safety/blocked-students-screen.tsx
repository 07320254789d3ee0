// PENDING
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/screen';
import { EmptyState } from '@/components/ui/states';

export function BlockedStudentsView(): ReactElement {
  return (
    <Screen title="Blocked students">
      <EmptyState icon="construct-outline" title="Blocked students" />
    </Screen>
  );
}
