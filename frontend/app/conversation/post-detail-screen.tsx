// PENDING
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/screen';
import { EmptyState } from '@/components/ui/states';

export function PostDetailView(): ReactElement {
  return (
    <Screen title="Post">
      <EmptyState icon="construct-outline" title="Post" />
    </Screen>
  );
}
