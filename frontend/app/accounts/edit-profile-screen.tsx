// PENDING
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/screen';
import { EmptyState } from '@/components/ui/states';

export function EditProfileView(): ReactElement {
  return (
    <Screen title="Edit profile">
      <EmptyState icon="construct-outline" title="Edit profile" />
    </Screen>
  );
}
