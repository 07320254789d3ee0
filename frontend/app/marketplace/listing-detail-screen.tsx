import type { Listing } from '@student-social/contract/listings';
import { formatPrice } from '@student-social/contract/money';
import { isRemoved } from '@student-social/contract/removed';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListingFoot } from '@/components/marketplace/listing-foot';
import { ListingStatusTag } from '@/components/marketplace/listing-parts';
import { ListingPhotos } from '@/components/marketplace/listing-photos';
import { Byline } from '@/components/people/byline';
import { DescriptionCard } from '@/components/posts/description-card';
import { SaveButton } from '@/components/saved/save-button';
import { LoadedPage, RemovedPage } from '@/components/shell/loaded-page';
import { Screen, ScrollBody } from '@/components/shell/screen';
import { Fact } from '@/components/ui/fact';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { DetailSkeleton } from '@/components/ui/skeleton';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useDetail } from '@/hooks/use-detail';
import { useGo, useGoBack } from '@/hooks/use-go';
import { useListingActions } from '@/hooks/use-listing-actions';
import { useMe } from '@/hooks/use-me';
import { reportAction } from '@/hooks/use-safety';
import { labelOf, shortDate } from '@/lib/format';
import { namibianDay, noonOf } from '@/lib/local-time';
import type { ScreenProps } from '@/lib/screens';
import { layout } from '@/styles/primitives';
import { colors, radii, space } from '@/styles/tokens';

const SAFETY_TIP = 'Meet in a public place on campus, and see the item before you pay. The app never handles money.';
const ROOM_SAFETY_TIP =
  'Meet in a public place first, take a friend to the viewing, and pay no deposit before you have seen the room.';

function HeaderActions({ listing }: { listing: Listing }): ReactElement {
  const { id, sellerId, status } = listing;
  const go = useGo();
  const goBack = useGoBack();
  const { remove } = useListingActions();
  if (useMe().id !== sellerId)
    return (
      <>
        <SaveButton targetType="listing" target={listing} color="surface" />
        <IconButton icon="flag-outline" color="surface" label="Report" onPress={reportAction('listing', id).run} />
      </>
    );
  return (
    <>
      {status !== 'sold' && (
        <IconButton
          icon="create-outline"
          color="surface"
          label="Edit"
          onPress={() => go.navigate('ListingForm', { id })}
        />
      )}
      <IconButton
        icon="trash-outline"
        color="surface"
        label="Delete"
        onPress={async () => (await remove(id)) && goBack()}
      />
    </>
  );
}

function Summary({ listing }: { listing: Listing }): ReactElement {
  const { availableFrom } = listing;
  return (
    <View style={styles.summary}>
      <View style={layout.wrap}>
        <Text variant="pageTitle" tone="teal" style={layout.shrink}>
          {formatPrice(listing)}
        </Text>
        <View>
          {listing.status === 'active' ? <Tag label="Active" /> : <ListingStatusTag status={listing.status} />}
        </View>
      </View>
      <Text role="heading" aria-level={2} variant="heading" selectable>
        {listing.title}
      </Text>
      <View style={[layout.wrap, styles.summary]}>
        <Tag label={labelOf(listing.category)} />
        <Tag label={`Condition: ${labelOf(listing.condition)}`} />
        <Text variant="caption" tone="muted">
          Listed {shortDate(listing.createdAt)}
        </Text>
      </View>
      {availableFrom && (
        <Fact icon="calendar-outline">
          {availableFrom > namibianDay() ? `Available from ${shortDate(noonOf(availableFrom))}` : 'Available now'}
        </Fact>
      )}
    </View>
  );
}

function ListingBody({ listing }: { listing: Listing }): ReactElement {
  const go = useGo();
  const own = useMe().id === listing.sellerId;
  return (
    <>
      <ScrollBody>
        <ListingPhotos photos={listing.photos} />
        <Summary listing={listing} />
        {own && (
          <RowGroup>
            <ListRow
              icon="chatbubbles-outline"
              label="Enquiries"
              onPress={() => go.navigate('ListingChats', { id: listing.id })}
            />
          </RowGroup>
        )}
        <DescriptionCard id={listing.id} description={listing.description} />
        <View style={layout.card}>
          <Byline person={listing.seller} campusId={listing.campusId} note="Seller" />
        </View>
        <View style={styles.tip}>
          <Fact icon="shield-checkmark-outline">{listing.category === 'rooms' ? ROOM_SAFETY_TIP : SAFETY_TIP}</Fact>
        </View>
      </ScrollBody>
      <ListingFoot listing={listing} />
    </>
  );
}

export function ListingDetailView({ route }: ScreenProps<'ListingDetail'>): ReactElement {
  const query = useDetail('GET /listings/:id', route.params.id);
  const { data, error } = query;
  return (
    <Screen title="Listing" actions={data && !error && !isRemoved(data) && <HeaderActions listing={data} />}>
      <LoadedPage query={query} skeleton={<DetailSkeleton />}>
        {(listing) => (isRemoved(listing) ? <RemovedPage /> : <ListingBody key={listing.id} listing={listing} />)}
      </LoadedPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm },
  tip: { padding: space.lg, borderRadius: radii.card, backgroundColor: colors.tag },
});
