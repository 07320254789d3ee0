import { Component, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/states';
import { useCrash } from '@/hooks/use-crash';
import { useGoBack } from '@/hooks/use-go';
import { Screen, ScrollBody } from './screen';

function Crashed({ error, onReset }: { error: unknown; onReset(): void }): ReactElement {
  const forgetCause = useCrash(error);
  const goBack = useGoBack();

  function drawAgain(): void {
    forgetCause();
    onReset();
  }
  return (
    <Screen title="Sorry" back={false}>
      <ScrollBody>
        <EmptyState
          icon="bandage-outline"
          title="This screen stopped working"
          message="Your drafts and unsent messages are safe."
        >
          <Button icon="refresh" label="Try again" onPress={drawAgain} />
          <Button kind="quiet" label="Go back" onPress={goBack} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}

interface State {
  crash: { error: unknown } | null;
}

/** Wraps each screen, so that a crash takes down that screen alone. */
export class CrashBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { crash: null };

  static getDerivedStateFromError(error: unknown): State {
    return { crash: { error } };
  }

  override render(): ReactNode {
    const { crash } = this.state;
    return crash ? <Crashed error={crash.error} onReset={() => this.setState({ crash: null })} /> : this.props.children;
  }
}
