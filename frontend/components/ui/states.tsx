import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { failedWith, messageOf, unreachable } from '@/lib/api-error';
import { layout } from '@/styles/primitives';
import { colors, radii, sizes, space } from '@/styles/tokens';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface EmptyProps {
  icon: IconName;
  title: string;
  message?: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyProps): ReactElement {
  return (
    <View style={styles.state}>
      <View style={[styles.disc, layout.centre]}>
        <Icon name={icon} size="xl" />
      </View>
      <Text variant="title" tone="teal" centred>
        {title}
      </Text>
      {message !== undefined && (
        <Text tone="muted" centred style={styles.message}>
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  if (failedWith(error, 'not_found', 'forbidden')) {
    const reason = error.code === 'not_found' ? 'It may have been removed, or the link may be out of date.' : undefined;
    return <EmptyState icon="eye-off-outline" title={error.message} message={reason} />;
  }
  return (
    <EmptyState icon="cloud-offline-outline" title="This didn't load" message={messageOf(error)}>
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

/** The outline of what is loading: cards with lines of text, or plain rows. */
export function Skeleton({ shape = 'card', count = 3 }: { shape?: 'card' | 'row'; count?: number }): ReactElement {
  return (
    <View role="progressbar" aria-label="Loading" style={layout.stack}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[layout.stack, shape === 'card' && [layout.card, styles.faint]]}>
          <View style={layout.row}>
            <View style={styles.face} />
            <View style={[styles.line, styles.short]} />
          </View>
          {shape === 'card' && <View style={styles.line} />}
          {shape === 'card' && <View style={[styles.line, styles.short]} />}
        </View>
      ))}
    </View>
  );
}

interface LoadedProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused' | 'refetch'>;
  children(data: Data): ReactNode;
}

/** Draws a query's data, or else its skeleton or error. A cached copy never outlives a refusal. */
export function Loaded<Data>({ query: { data, error, isPaused, refetch }, children }: LoadedProps<Data>): ReactNode {
  if (data !== undefined && !failedWith(error, 'not_found', 'forbidden')) return children(data);
  if (error || isPaused) return <ErrorState error={error ?? unreachable()} onRetry={() => void refetch()} />;
  return (
    <View style={styles.waiting}>
      <Skeleton count={1} />
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.md, paddingVertical: space.xxl, paddingHorizontal: space.lg },
  disc: { width: 80, height: 80, borderRadius: radii.full, backgroundColor: colors.tag },
  message: { maxWidth: sizes.dialog },
  faint: { borderColor: colors.rule },
  face: { width: sizes.avatar.md, height: sizes.avatar.md, borderRadius: radii.full, backgroundColor: colors.rule },
  line: { height: space.md, borderRadius: radii.full, backgroundColor: colors.rule },
  short: { width: '55%' },
  waiting: { width: '100%', maxWidth: sizes.content, alignSelf: 'center', padding: space.md },
});
