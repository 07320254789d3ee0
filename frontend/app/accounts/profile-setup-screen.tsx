// PENDING
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/screen';
import { EmptyState } from '@/components/ui/states';

export function ProfileSetupView(): ReactElement {
  return (
    <Screen title="Profile setup">
      <EmptyState icon="construct-outline" title="Profile setup" />
    </Screen>
  );
}
