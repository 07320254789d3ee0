// PENDING
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/screen';
import { EmptyState } from '@/components/ui/states';

export function ChatThreadView(): ReactElement {
  return (
    <Screen title="Chat">
      <EmptyState icon="construct-outline" title="Chat" />
    </Screen>
  );
}
