import type { UseQueryResult } from '@tanstack/react-query';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { failedWith, messageOf, unreachable } from '@/lib/api-error';
import { layout } from '@/styles/primitives';
import { colors, radii, sizes, space } from '@/styles/tokens';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { CardsSkeleton } from './skeleton';
import { Text } from './text';

interface EmptyProps {
  icon: IconName;
  title: string;
  message?: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** True under a tall header, where a state must be short to show its button without scrolling. */
export const BriefStates = createContext(false);

export function EmptyState({ icon, title, message, children }: EmptyProps): ReactElement {
  const brief = use(BriefStates);
  return (
    <View style={[styles.state, brief && styles.brief]}>
      <View style={[layout.centre, styles.head, brief ? layout.row : layout.stack]}>
        <View style={!brief && [styles.disc, layout.centre]}>
          <Icon name={icon} size={brief ? 'md' : 'xl'} />
        </View>
        <Text variant="title" tone="teal" centred style={[layout.shrink, styles.head]}>
          {title}
        </Text>
      </View>
      {message !== undefined && (
        <Text tone="muted" centred style={styles.message}>
          {message}
        </Text>
      )}
      {children ? <View style={styles.steps}>{children}</View> : null}
    </View>
  );
}

interface ErrorProps {
  error: unknown;
  onRetry(): void;
  /** Offered in place of Retry, when trying again cannot help. */
  wayOut?: ReactNode;
}

export function ErrorState({ error, onRetry, wayOut }: ErrorProps): ReactElement {
  if (failedWith(error, 'not_found', 'forbidden')) {
    const reason = error.code === 'not_found' ? 'It may have been removed, or the link may be out of date.' : undefined;
    return (
      <EmptyState icon="eye-off-outline" title={error.message} message={reason}>
        {wayOut}
      </EmptyState>
    );
  }
  const icon = failedWith(error, 'unreachable') ? 'cloud-offline-outline' : 'alert-circle-outline';
  return (
    <EmptyState icon={icon} title="This didn't load" message={messageOf(error)}>
      <Button kind="outline" icon="refresh" label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}

/** Stands where a moderator hid something. */
export function RemovedNotice({ label = 'Content removed' }: { label?: string }): ReactElement {
  return (
    <View style={layout.row}>
      <Icon name="eye-off-outline" color="muted" />
      <Text tone="muted" style={layout.fill}>
        {label}
      </Text>
    </View>
  );
}

export interface LoadedProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused' | 'refetch'>;
  skeleton?: ReactElement;
  children(data: Data): ReactNode;
}

/** A cached copy never outlives a refusal. */
export function dataToShow<Data>({ data, error }: LoadedProps<Data>['query']): Data | undefined {
  return failedWith(error, 'not_found', 'forbidden') ? undefined : data;
}

/** Draws a query's data, or else its skeleton or error. A whole screen uses `LoadedPage`. */
export function Loaded<Data>({
  query,
  skeleton,
  wayOut,
  children,
}: LoadedProps<Data> & Pick<ErrorProps, 'wayOut'>): ReactNode {
  const { error, isPaused, refetch } = query;
  const data = dataToShow(query);
  if (data !== undefined) return children(data);
  if (!error && !isPaused) return skeleton ?? <CardsSkeleton count={1} />;
  return <ErrorState error={error ?? unreachable()} onRetry={() => void refetch()} wayOut={wayOut} />;
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.md, paddingVertical: space.xxl, paddingHorizontal: space.md },
  brief: { gap: space.sm, paddingVertical: space.sm },
  head: { maxWidth: '100%' },
  disc: { width: 80, height: 80, borderRadius: radii.full, backgroundColor: colors.tag },
  message: { width: '100%', maxWidth: sizes.dialog },
  // As wide as the widest button, and so is each of the others.
  steps: { maxWidth: '100%', gap: space.sm, paddingTop: space.xs },
});
