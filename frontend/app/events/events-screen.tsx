import { EVENT_CATEGORIES, type EventCategory } from '@student-social/contract/enums';
import type { CampusEvent } from '@student-social/contract/events';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlaceChip } from '@/components/campuses/place-sheet';
import { DayChip } from '@/components/events/day-chip';
import { EventSummary } from '@/components/events/event-summary';
import { TabScreen } from '@/components/shell/tab-screen';
import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { FilterChips } from '@/components/ui/filter-chips';
import { ListTitle } from '@/components/ui/list-title';
import { PagedList } from '@/components/ui/paged-list';
import { EmptyState } from '@/components/ui/states';
import { useFreshOnceAged } from '@/hooks/use-fresh-on-return';
import { useGo } from '@/hooks/use-go';
import { useListTop } from '@/hooks/use-list-top';
import { usePaged } from '@/hooks/use-paged';
import { usePlaceParam } from '@/hooks/use-place-param';
import { EVERYWHERE, placeKey } from '@/lib/places';
import type { ScreenProps } from '@/lib/screens';
import { space } from '@/styles/tokens';

interface Filters {
  category?: EventCategory;
  date?: string;
  mine?: 'true';
}

export function EventsView({ route }: ScreenProps<'Events'>): ReactElement {
  const go = useGo();
  const [place, setPlace] = usePlaceParam(route.params);
  const [filters, setFilters] = useState<Filters>({});
  const listRef = useListTop<CampusEvent>(placeKey(place));

  const query = { ...filters, ...place };
  const list = usePaged('GET /events', { query });
  useFreshOnceAged('GET /events');
  const narrow = (change: Filters): void => setFilters({ ...filters, ...change });
  const organise = (): void => go.navigate('EventForm');

  function clear(): void {
    setFilters({});
    setPlace(EVERYWHERE);
  }

  const header = (
    <View style={styles.header}>
      <ListTitle list={list}>Upcoming events</ListTitle>
      <FilterChips values={EVENT_CATEGORIES} value={filters.category} onChange={(category) => narrow({ category })} />
      <ChipRow>
        <PlaceChip value={place} onChange={setPlace} />
        <DayChip value={filters.date} onChange={(date) => narrow({ date })} />
        <Chip
          icon="person-outline"
          label="Mine"
          selected={filters.mine !== undefined}
          onPress={() => narrow({ mine: filters.mine ? undefined : 'true' })}
        />
      </ChipRow>
    </View>
  );

  const empty = (
    <EmptyState
      icon="calendar-outline"
      title="No events here yet"
      message={
        filters.mine
          ? 'Events that you organise or answer show here.'
          : 'A study group, a match or a party: put it on, and see who comes.'
      }
    >
      <Button label="Organise an event" onPress={organise} />
      {Object.values(query).some(Boolean) && <Button kind="quiet" label="Clear filters" onPress={clear} />}
    </EmptyState>
  );

  return (
    <TabScreen add={{ label: 'New event', onPress: organise }}>
      <PagedList
        ref={listRef}
        list={list}
        renderItem={({ item }) => <EventSummary event={item} />}
        getItemType={({ cover }) => (cover ? 'with-cover' : 'plain')}
        ListHeaderComponent={header}
        empty={empty}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: space.sm } });
