// PENDING
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/screen';
import { EmptyState } from '@/components/ui/states';

export function PasswordView(): ReactElement {
  return (
    <Screen title="Password">
      <EmptyState icon="construct-outline" title="Password" />
    </Screen>
  );
}
