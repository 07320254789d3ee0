// PENDING
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/screen';
import { EmptyState } from '@/components/ui/states';

export function AddStoryView(): ReactElement {
  return (
    <Screen title="Add story">
      <EmptyState icon="construct-outline" title="Add story" />
    </Screen>
  );
}
