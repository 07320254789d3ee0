// PENDING
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/screen';
import { EmptyState } from '@/components/ui/states';

export function SignInView(): ReactElement {
  return (
    <Screen title="Sign in">
      <EmptyState icon="construct-outline" title="Sign in" />
    </Screen>
  );
}
