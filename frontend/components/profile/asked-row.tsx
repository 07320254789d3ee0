import type { AskedListing } from '@student-social/contract/profiles';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListingRow } from '@/components/marketplace/listing-row';
import { RemovedNotice } from '@/components/ui/states';
import { useGo } from '@/hooks/use-go';
import { layout } from '@/styles/primitives';
import { ChatLink } from './chat-link';

/** A listing that the student asked about, as it is now, with the way back to its chat. */
export function AskedRow({ asked }: { asked: AskedListing }): ReactElement {
  const go = useGo();
  const chatLink = (
    <ChatLink
      icon="chatbubble-outline"
      text={'seller' in asked ? `Chat with ${asked.seller.displayName}` : 'Open the chat'}
      unread={asked.unreadCount}
      onPress={() => go.navigate('ChatThread', { id: asked.chatId })}
    />
  );

  if ('seller' in asked) return <ListingRow listing={asked}>{chatLink}</ListingRow>;
  return (
    <View style={[layout.card, layout.stack]}>
      <RemovedNotice label={asked.unavailable === 'deleted' ? 'Listing removed' : undefined} />
      {chatLink}
    </View>
  );
}
