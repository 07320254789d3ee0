// PENDING
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/screen';
import { EmptyState } from '@/components/ui/states';

export function DeleteAccountView(): ReactElement {
  return (
    <Screen title="Delete account">
      <EmptyState icon="construct-outline" title="Delete account" />
    </Screen>
  );
}
