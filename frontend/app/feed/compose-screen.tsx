// PENDING
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/screen';
import { EmptyState } from '@/components/ui/states';

export function ComposeView(): ReactElement {
  return (
    <Screen title="New post">
      <EmptyState icon="construct-outline" title="New post" />
    </Screen>
  );
}
