// PENDING
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/screen';
import { EmptyState } from '@/components/ui/states';

export function LegalView(): ReactElement {
  return (
    <Screen title="About">
      <EmptyState icon="construct-outline" title="About" />
    </Screen>
  );
}
