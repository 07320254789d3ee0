// PENDING
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/screen';
import { EmptyState } from '@/components/ui/states';

export function FindStudentsView(): ReactElement {
  return (
    <Screen title="Find students">
      <EmptyState icon="construct-outline" title="Find students" />
    </Screen>
  );
}
