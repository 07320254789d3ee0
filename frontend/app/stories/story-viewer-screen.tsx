// PENDING
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/screen';
import { EmptyState } from '@/components/ui/states';

export function StoryViewerView(): ReactElement {
  return (
    <Screen title="Stories">
      <EmptyState icon="construct-outline" title="Stories" />
    </Screen>
  );
}
