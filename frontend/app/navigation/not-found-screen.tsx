import type { ReactElement } from 'react';
import { Unavailable } from '@/components/shell/loaded-page';
import { Screen } from '@/components/shell/screen';

export function NotFoundView(): ReactElement {
  return (
    <Screen title="Not found">
      <Unavailable
        icon="compass-outline"
        title="There's nothing at this address"
        message="The link may be mistyped or out of date."
      />
    </Screen>
  );
}
