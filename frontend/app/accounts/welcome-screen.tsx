// PENDING
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/screen';
import { EmptyState } from '@/components/ui/states';

export function WelcomeView(): ReactElement {
  return (
    <Screen title="Welcome">
      <EmptyState icon="construct-outline" title="Welcome" />
    </Screen>
  );
}
