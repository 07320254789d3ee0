// PENDING
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/screen';
import { EmptyState } from '@/components/ui/states';

export function EmailCodeView(): ReactElement {
  return (
    <Screen title="E-mail code">
      <EmptyState icon="construct-outline" title="E-mail code" />
    </Screen>
  );
}
