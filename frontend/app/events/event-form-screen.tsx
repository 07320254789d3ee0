// PENDING
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/screen';
import { EmptyState } from '@/components/ui/states';

export function EventFormView(): ReactElement {
  return (
    <Screen title="Event form">
      <EmptyState icon="construct-outline" title="Event form" />
    </Screen>
  );
}
