// PENDING
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/screen';
import { EmptyState } from '@/components/ui/states';

export function EventDetailView(): ReactElement {
  return (
    <Screen title="Event">
      <EmptyState icon="construct-outline" title="Event" />
    </Screen>
  );
}
