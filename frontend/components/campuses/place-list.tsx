import { FlashList } from '@shopify/flash-list';
import type { Place } from '@student-social/contract/common';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchBox } from '@/components/ui/field';
import { Icon, type IconName } from '@/components/ui/icon';
import { ListCell } from '@/components/ui/list-cell';
import { EmptyState, Loaded } from '@/components/ui/states';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useCampusesQuery } from '@/hooks/use-campuses';
import { counted } from '@/lib/format';
import { optionMatches, placeKey, type PlaceKind, type PlaceOption } from '@/lib/places';
import { layout } from '@/styles/primitives';
import { colors, LARGE_TEXT, radii, sizes, space } from '@/styles/tokens';

const ICONS: Record<PlaceKind, IconName> = {
  all: 'globe-outline',
  campus: 'school-outline',
  institution: 'business-outline',
  town: 'location-outline',
};

export interface PlaceSection {
  title?: string;
  options: PlaceOption[];
  /** Repeats options of other sections, so a search leaves it out. */
  shortcuts?: boolean;
}

interface RowProps {
  option: PlaceOption;
  chosen: boolean;
  postsThisWeek: Record<string, number> | undefined;
  onPress(): void;
}

function PlaceRow({ option, chosen, postsThisWeek, onPress }: RowProps): ReactElement {
  const posts = postsThisWeek && option.campuses.reduce((sum, { id }) => sum + (postsThisWeek[id] ?? 0), 0);
  const count = posts !== undefined && (
    <Text variant="tag" tone="muted" style={!LARGE_TEXT && styles.count}>
      <Text variant="label" tone={posts > 0 ? 'teal' : 'muted'}>
        {counted(posts, 'post')}
      </Text>
      {LARGE_TEXT ? ' this week' : '\nthis week'}
    </Text>
  );
  return (
    <Tap
      aria-current={chosen}
      accessibilityState={{ selected: chosen }}
      onPress={onPress}
      style={[styles.row, chosen && styles.chosen]}
    >
      <Icon name={chosen ? 'checkmark-circle' : ICONS[option.kind]} />
      <View style={layout.fill}>
        <Text variant={chosen ? 'strong' : 'body'}>{option.name}</Text>
        <Text variant="caption" tone="muted">
          {option.detail}
        </Text>
        {LARGE_TEXT && count}
      </View>
      {!LARGE_TEXT && count}
    </Tap>
  );
}

interface Props {
  searchLabel: string;
  sections: PlaceSection[];
  value: Place | undefined;
  postsThisWeek?: Record<string, number>;
  /** What to try when a search finds nothing. */
  advice: string;
  onChoose(place: Place): void;
}

/** The inside of a sheet: a search box over places in sections. Enter chooses the first match. */
export function PlaceList({ searchLabel, sections, value, postsThisWeek, advice, onChoose }: Props): ReactElement {
  const campuses = useCampusesQuery();
  const [typed, setTyped] = useState('');
  const searching = typed.trim() !== '';
  const rows = sections.flatMap(({ title, options, shortcuts }) => {
    const found = searching && shortcuts ? [] : options.filter((option) => optionMatches(option, typed));
    return title && found.length > 0 ? [title, ...found] : found;
  });

  function chooseFirst(): void {
    const first = rows.find((row) => typeof row !== 'string');
    if (searching && first) onChoose(first.place);
  }

  function drawRow({ item }: { item: string | PlaceOption }): ReactElement {
    return typeof item === 'string' ? (
      <Text role="heading" aria-level={3} variant="label" tone="teal" style={styles.heading}>
        {item}
      </Text>
    ) : (
      <PlaceRow
        option={item}
        chosen={value !== undefined && placeKey(value) === placeKey(item.place)}
        postsThisWeek={postsThisWeek}
        onPress={() => onChoose(item.place)}
      />
    );
  }

  return (
    <>
      <SearchBox label={searchLabel} value={typed} onChangeText={setTyped} onSubmitEditing={chooseFirst} />
      <Loaded query={campuses}>
        {() => (
          <FlashList
            CellRendererComponent={ListCell}
            // Each search starts at its first match.
            key={typed}
            data={rows}
            renderItem={drawRow}
            getItemType={(row) => typeof row}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            ListEmptyComponent={<EmptyState icon="search" title="Nothing by that name" message={advice} />}
          />
        )}
      </Loaded>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.md, paddingBottom: space.xs, paddingHorizontal: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.target + space.md,
    padding: space.sm,
    borderRadius: radii.md,
  },
  chosen: { backgroundColor: colors.tag },
  count: { textAlign: 'right', fontWeight: '400' },
});
