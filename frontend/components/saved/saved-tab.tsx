import { SAVED_TYPES, type SavedType } from '@student-social/contract/enums';
import { TEXT_LIMITS } from '@student-social/contract/limits';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountChip } from '@/components/profile/count-chip';
import { PaneList, usePane } from '@/components/profile/pane-list';
import { Button } from '@/components/ui/button';
import { ChipRow } from '@/components/ui/chip';
import { SearchBox } from '@/components/ui/field';
import { EmptyState } from '@/components/ui/states';
import { useDebounced } from '@/hooks/use-debounced';
import { useGo } from '@/hooks/use-go';
import { useSaved } from '@/hooks/use-saved';
import { labelOf } from '@/lib/format';
import type { SavedFilter } from '@/lib/saved-items';
import { space } from '@/styles/tokens';
import { SavedCard } from './saved-card';

const WHERE_TO_FIND = {
  post: { screen: 'Home', label: 'Read the feed' },
  event: { screen: 'Events', label: 'Find an event' },
  listing: { screen: 'Marketplace', label: 'Browse the Marketplace' },
} as const;

function NothingSaved({ filter: { targetType, q }, onClear }: { filter: SavedFilter; onClear(): void }): ReactElement {
  const go = useGo();
  if (q) {
    return (
      <EmptyState icon="search" title="Nothing saved matches" message="Try the start of another word.">
        <Button kind="outline" label="Show all saved" onPress={onClear} />
      </EmptyState>
    );
  }
  const { screen, label } = WHERE_TO_FIND[targetType ?? 'listing'];
  return (
    <EmptyState
      icon="bookmark-outline"
      title={targetType ? `No saved ${targetType}s` : 'Nothing saved yet'}
      message="Tap the bookmark on a post, an event or a listing to keep it here. Only you can see this."
    >
      <Button kind="accent" label={label} onPress={() => go.popTo('Tabs', { screen })} />
    </EmptyState>
  );
}

export function SavedTab(): ReactElement {
  const [targetType, setTargetType] = useState<SavedType>();
  const [typed, setTyped] = useState('');
  const [typing, setTyping] = useState(false);
  const filter = { targetType, q: useDebounced(typed).trim() || undefined };
  const { list, counts } = useSaved(filter, usePane().shown);

  const nothingToNarrow = list.items.length === 0 && !list.loading && !targetType && !filter.q && !typing;

  function showAll(): void {
    setTyped('');
    setTargetType(undefined);
  }

  const controls = (
    <View style={styles.controls}>
      <SearchBox
        label="Search saved"
        value={typed}
        maxLength={TEXT_LIMITS.search.max}
        onChangeText={setTyped}
        onFocus={() => setTyping(true)}
        onBlur={() => setTyping(false)}
      />
      <ChipRow>
        <CountChip
          label="All"
          count={counts && counts.post + counts.event + counts.listing}
          selected={!targetType}
          onPress={() => setTargetType(undefined)}
        />
        {SAVED_TYPES.map((type) => (
          <CountChip
            key={type}
            label={`${labelOf(type)}s`}
            count={counts?.[type]}
            selected={type === targetType}
            onPress={() => setTargetType(type)}
          />
        ))}
      </ChipRow>
    </View>
  );

  return (
    <PaneList
      list={list}
      controls={!nothingToNarrow && controls}
      typing={typing}
      empty={<NothingSaved filter={filter} onClear={showAll} />}
      getItemType={(item) => ('unavailable' in item ? 'placeholder' : item.targetType)}
      renderItem={({ item }) => <SavedCard item={item} />}
    />
  );
}

const styles = StyleSheet.create({ controls: { gap: space.xs, paddingTop: space.xs } });
