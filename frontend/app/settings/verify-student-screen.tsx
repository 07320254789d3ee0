// PENDING
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/screen';
import { EmptyState } from '@/components/ui/states';

export function VerifyStudentView(): ReactElement {
  return (
    <Screen title="Verify student address">
      <EmptyState icon="construct-outline" title="Verify student address" />
    </Screen>
  );
}
