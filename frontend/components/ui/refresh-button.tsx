import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { Paged } from '@/hooks/use-paged';
import { layout } from '@/styles/primitives';
import { colors } from '@/styles/tokens';
import { Icon } from './icon';
import { Tap } from './tap';

interface Props {
  list: Pick<Paged<unknown>, 'refresh' | 'refreshing'>;
}

/** For those who cannot pull a list down: on the web, or with a screen reader. It keeps the focus while it spins. */
export function RefreshButton({ list: { refresh, refreshing } }: Props): ReactElement {
  return (
    <Tap
      aria-label="Refresh"
      aria-busy={refreshing}
      onPress={() => void (refreshing || refresh())}
      style={layout.centre}
    >
      {refreshing ? <ActivityIndicator aria-hidden color={colors.teal} /> : <Icon name="refresh" />}
    </Tap>
  );
}
