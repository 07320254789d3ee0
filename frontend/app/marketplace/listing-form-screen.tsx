// PENDING
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/screen';
import { EmptyState } from '@/components/ui/states';

export function ListingFormView(): ReactElement {
  return (
    <Screen title="Sell">
      <EmptyState icon="construct-outline" title="Sell" />
    </Screen>
  );
}
