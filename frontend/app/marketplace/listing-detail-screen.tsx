// PENDING
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/screen';
import { EmptyState } from '@/components/ui/states';

export function ListingDetailView(): ReactElement {
  return (
    <Screen title="Listing">
      <EmptyState icon="construct-outline" title="Listing" />
    </Screen>
  );
}
