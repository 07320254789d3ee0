// PENDING
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/screen';
import { EmptyState } from '@/components/ui/states';

export function ReportsView(): ReactElement {
  return (
    <Screen title="Reports">
      <EmptyState icon="construct-outline" title="Reports" />
    </Screen>
  );
}
