import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/states';
import { useGoBack } from '@/hooks/use-go';

export function NotFoundView(): ReactElement {
  const goBack = useGoBack();
  return (
    <Screen title="Not found">
      <EmptyState
        icon="compass-outline"
        title="There's nothing at this address"
        message="The link may be mistyped or out of date."
      >
        <Button label="Go back" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
