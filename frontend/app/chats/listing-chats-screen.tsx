// PENDING
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/screen';
import { EmptyState } from '@/components/ui/states';

export function ListingChatsView(): ReactElement {
  return (
    <Screen title="Enquiries">
      <EmptyState icon="construct-outline" title="Enquiries" />
    </Screen>
  );
}
