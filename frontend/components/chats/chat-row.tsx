import type { Chat } from '@student-social/contract/chats';
import { isRemoved } from '@student-social/contract/removed';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListingThumbnail } from '@/components/marketplace/listing-parts';
import { Age } from '@/components/ui/age';
import { Avatar } from '@/components/ui/avatar';
import { Badge, withUnread } from '@/components/ui/badge';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { useMe } from '@/hooks/use-me';
import { chatSubject, chatTitle, previewOf, type QueuedMessage } from '@/lib/thread';
import { useSendQueue } from '@/stores/chats';
import { layout } from '@/styles/primitives';
import { LARGE_TEXT, lines, sizes, space } from '@/styles/tokens';

const NOBODY = { displayName: '', avatarUrl: null };

function lastLine({ lastMessage }: Chat, queued: QueuedMessage | undefined, myId: string): string {
  if (queued) return `${queued.failure ? 'Not sent' : 'Sending'}: ${queued.text || 'Photo'}`;
  if (!lastMessage) return 'No messages yet';
  return (lastMessage.senderId === myId ? 'You: ' : '') + previewOf(lastMessage);
}

/** The listing that the chat is about, or else the other student. */
function Picture({ chat }: { chat: Chat }): ReactElement {
  const { listing, other } = chat;
  const size = LARGE_TEXT ? 'md' : 'lg';
  if (chatSubject(chat) === null) return <Avatar person={other ?? NOBODY} size={size} />;
  return <ListingThumbnail photo={listing && !isRemoved(listing) ? listing.photo : null} side={sizes.avatar[size]} />;
}

export function ChatRow({ chat }: { chat: Chat }): ReactElement {
  const go = useGo();
  const queued = useSendQueue(({ queue }) => queue.find(({ chatId }) => chatId === chat.id));
  const [title, subject, line] = [chatTitle(chat), chatSubject(chat), lastLine(chat, queued, useMe().id)];
  const unread = chat.unreadCount > 0;

  return (
    <Tap
      testID="chat-row"
      aria-label={withUnread([title, subject, line].filter(Boolean).join(', '), chat.unreadCount)}
      onPress={() => go.navigate('ChatThread', { id: chat.id })}
      style={[layout.card, layout.row, styles.row]}
    >
      <Picture chat={chat} />
      <View style={layout.fill}>
        <View style={!LARGE_TEXT && layout.row}>
          <Text variant="strong" numberOfLines={lines(1)} style={!LARGE_TEXT && layout.fill}>
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            <Age time={chat.lastMessageAt} />
          </Text>
        </View>
        {subject !== null && (
          <Text variant="label" tone="teal" numberOfLines={lines(1)}>
            {subject}
          </Text>
        )}
        <View style={layout.row}>
          <Text
            variant={unread ? 'strong' : 'body'}
            tone={queued?.failure ? 'danger' : unread ? 'text' : 'muted'}
            numberOfLines={lines(1)}
            style={layout.fill}
          >
            {line}
          </Text>
          <Badge count={chat.unreadCount} />
        </View>
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({ row: { gap: space.md, padding: space.md } });
