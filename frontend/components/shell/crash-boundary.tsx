import { Component, useEffect, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/states';
import { useCrash } from '@/hooks/use-crash';
import { useGoBack } from '@/hooks/use-go';
import { showToast } from '@/stores/overlays';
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

interface Props {
  fallback(error: unknown, reset: () => void): ReactNode;
  children: ReactNode;
}

interface State {
  crash: { error: unknown } | null;
}

class Boundary extends Component<Props, State> {
  override state: State = { crash: null };

  static getDerivedStateFromError(error: unknown): State {
    return { crash: { error } };
  }

  override render(): ReactNode {
    const { crash } = this.state;
    return crash ? this.props.fallback(crash.error, () => this.setState({ crash: null })) : this.props.children;
  }
}

/** Wraps each screen, so that a crash takes down that screen alone. */
export function CrashBoundary({ children }: { children: ReactNode }): ReactElement {
  return <Boundary fallback={(error, reset) => <Crashed error={error} onReset={reset} />}>{children}</Boundary>;
}

function CrashedOverlay({ error, onClose, onReset }: { error: unknown; onClose(): void; onReset(): void }): null {
  useCrash(error);
  useEffect(() => {
    showToast('That stopped working. Try again');
    onClose();
    onReset();
  }, [onClose, onReset]);
  return null;
}

/** Wraps a sheet, dialog or viewer that is drawn outside every screen. A crash closes it, and the screen carries on. */
export function OverlayBoundary({ onClose, children }: { onClose(): void; children: ReactNode }): ReactElement {
  return (
    <Boundary fallback={(error, reset) => <CrashedOverlay error={error} onClose={onClose} onReset={reset} />}>
      {children}
    </Boundary>
  );
}
