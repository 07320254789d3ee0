import type { Chat } from '@student-social/contract/chats';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
import { space } from '@/styles/tokens';
import { ChatThumbnail } from './chat-thumbnail';

const NOBODY = { displayName: '', avatarUrl: null };

function lastLine({ lastMessage }: Chat, queued: QueuedMessage | undefined, myId: string): string {
  if (queued) return `${queued.failure ? 'Not sent' : 'Sending'}: ${queued.text || 'Photo'}`;
  if (!lastMessage) return 'No messages yet';
  return (lastMessage.senderId === myId ? 'You: ' : '') + previewOf(lastMessage);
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
      {subject === null ? <Avatar person={chat.other ?? NOBODY} size="lg" /> : <ChatThumbnail listing={chat.listing} />}
      <View style={layout.fill}>
        <View style={layout.row}>
          <Text variant="strong" numberOfLines={1} style={layout.fill}>
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            <Age time={chat.lastMessageAt} />
          </Text>
        </View>
        {subject !== null && (
          <Text variant="label" tone="teal" numberOfLines={1}>
            {subject}
          </Text>
        )}
        <View style={layout.row}>
          <Text
            variant={unread ? 'strong' : 'body'}
            tone={queued?.failure ? 'danger' : unread ? 'text' : 'muted'}
            numberOfLines={1}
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
