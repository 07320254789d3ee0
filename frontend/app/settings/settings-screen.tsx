// PENDING
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/screen';
import { EmptyState } from '@/components/ui/states';

export function SettingsView(): ReactElement {
  return (
    <Screen title="Settings">
      <EmptyState icon="construct-outline" title="Settings" />
    </Screen>
  );
}
