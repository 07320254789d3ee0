import type { SavedItem } from '@student-social/contract/saved';
import type { ReactElement } from 'react';
import { EventSummary } from '@/components/events/event-summary';
import { ListingRow } from '@/components/marketplace/listing-row';
import { PostCard } from '@/components/posts/post-card';
import { RemovedCard } from '@/components/profile/removed-card';
import { unsave } from '@/hooks/use-saving';
import { labelOf } from '@/lib/format';
import { priceDropNote } from '@/lib/saved-items';
import { SaveButton } from './save-button';

/** A saved item in the card that it has everywhere else. */
export function SavedCard({ item }: { item: SavedItem }): ReactElement {
  if ('unavailable' in item) {
    const { targetType, targetId } = item;
    const deleted = item.unavailable === 'deleted';
    return (
      <RemovedCard
        label={deleted ? `${labelOf(targetType)} removed` : undefined}
        action="Unsave"
        onPress={() => void unsave({ targetType, targetId }, { undoable: !deleted })}
      />
    );
  }

  switch (item.targetType) {
    case 'post':
      return <PostCard post={item} />;
    case 'event':
      return <EventSummary event={item} />;
    case 'listing':
      return (
        <ListingRow
          listing={item}
          note={priceDropNote(item)}
          trailing={<SaveButton targetType="listing" target={item} />}
        />
      );
  }
}
