import { LISTING_CATEGORIES, type ListingCategory, type ListingCondition } from '@student-social/contract/enums';
import { TEXT_LIMITS } from '@student-social/contract/limits';
import type { Listing } from '@student-social/contract/listings';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlaceChip } from '@/components/campuses/place-sheet';
import { ConditionChip } from '@/components/marketplace/condition-chip';
import { ListingTile, TILE_MARGIN, TilesSkeleton } from '@/components/marketplace/listing-tile';
import { PriceChip, type PriceRange } from '@/components/marketplace/price-chip';
import { TabScreen } from '@/components/shell/tab-screen';
import { Button } from '@/components/ui/button';
import { ChipRow } from '@/components/ui/chip';
import { SearchBox } from '@/components/ui/field';
import { FilterChips } from '@/components/ui/filter-chips';
import { PagedList } from '@/components/ui/paged-list';
import { RefreshButton } from '@/components/ui/refresh-button';
import { EmptyState } from '@/components/ui/states';
import { useDebounced } from '@/hooks/use-debounced';
import { useFreshOnceAged } from '@/hooks/use-fresh-on-return';
import { useGo } from '@/hooks/use-go';
import { useColumn } from '@/hooks/use-layout';
import { useListTop } from '@/hooks/use-list-top';
import { usePaged } from '@/hooks/use-paged';
import { usePlaceParam } from '@/hooks/use-place-param';
import { EVERYWHERE, placeKey } from '@/lib/places';
import type { ScreenProps } from '@/lib/screens';
import { layout } from '@/styles/primitives';
import { LARGE_TEXT, space } from '@/styles/tokens';

const TILE_WIDTH = 180;

interface Filters {
  category?: ListingCategory;
  condition?: ListingCondition;
  price?: PriceRange;
}

export function MarketplaceView({ route }: ScreenProps<'Marketplace'>): ReactElement {
  const go = useGo();
  const { width, gutter } = useColumn();
  const fitting = Math.max(2, Math.floor(width / TILE_WIDTH));
  const columns = LARGE_TEXT ? Math.ceil(fitting / 2) : fitting;
  const [place, setPlace] = usePlaceParam(route.params);
  const [typed, setTyped] = useState('');
  const [filters, setFilters] = useState<Filters>({});
  const listRef = useListTop<Listing>(placeKey(place));

  const { price = {}, ...choices } = filters;
  const q = useDebounced(typed.trim()) || undefined;
  const query = { q, ...choices, ...place, minPrice: price.minPrice?.toString(), maxPrice: price.maxPrice?.toString() };
  const list = usePaged('GET /listings', { query });
  useFreshOnceAged('GET /listings');
  const narrow = (change: Filters): void => setFilters({ ...filters, ...change });
  const sell = (): void => go.navigate('ListingForm');

  function clear(): void {
    setTyped('');
    setFilters({});
    setPlace(EVERYWHERE);
  }

  const header = (
    <View style={styles.header}>
      <View style={styles.search}>
        <View style={layout.fill}>
          <SearchBox
            label="Search the marketplace"
            value={typed}
            onChangeText={setTyped}
            maxLength={TEXT_LIMITS.search.max}
          />
        </View>
        <RefreshButton list={list} />
      </View>
      <View>
        <FilterChips
          values={LISTING_CATEGORIES}
          value={filters.category}
          onChange={(category) => narrow({ category })}
        />
        <ChipRow>
          <PlaceChip value={place} onChange={setPlace} />
          <PriceChip value={price} onChange={(range) => narrow({ price: range })} />
          <ConditionChip value={filters.condition} onChange={(condition) => narrow({ condition })} />
        </ChipRow>
      </View>
    </View>
  );

  const empty = Object.values(query).some(Boolean) ? (
    <EmptyState
      icon="search"
      title="No listings match"
      message="Try fewer words, a wider price range or another campus."
    >
      <Button kind="outline" label="Clear filters" onPress={clear} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="pricetags-outline"
      title="No listings match"
      message="Nothing is on sale yet. Somebody needs last semester's textbooks."
    >
      <Button label="List the first item" onPress={sell} />
    </EmptyState>
  );

  return (
    <TabScreen add={{ label: 'New listing', onPress: sell }}>
      <PagedList
        ref={listRef}
        list={list}
        numColumns={columns}
        skeleton={<TilesSkeleton columns={columns} />}
        renderItem={({ item }) => <ListingTile listing={item} />}
        ListHeaderComponent={header}
        ItemSeparatorComponent={null}
        empty={empty}
        contentContainerStyle={{ paddingHorizontal: gutter - TILE_MARGIN }}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.xs, paddingHorizontal: TILE_MARGIN },
  search: { flexDirection: 'row', gap: space.xs },
});
