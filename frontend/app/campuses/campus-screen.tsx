// PENDING
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/screen';
import { EmptyState } from '@/components/ui/states';

export function CampusView(): ReactElement {
  return (
    <Screen title="Campus">
      <EmptyState icon="construct-outline" title="Campus" />
    </Screen>
  );
}
