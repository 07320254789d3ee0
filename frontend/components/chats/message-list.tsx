import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Chat } from '@student-social/contract/chats';
import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { ListCell } from '@/components/ui/list-cell';
import { Bone, Skeleton } from '@/components/ui/skeleton';
import { EmptyState, ErrorState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useThread } from '@/hooks/use-chats';
import { useColumn } from '@/hooks/use-layout';
import { dayName } from '@/lib/format';
import type { ThreadRow } from '@/lib/thread';
import { radii, sizes, space } from '@/styles/tokens';
import { StoredMessage } from './stored-message';
import { UnsentMessage } from './unsent-message';

/** A reader near the end follows new messages. One further up keeps their place. */
const FOLLOW_THE_END = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.25,
  animateAutoScrollToBottom: false,
};

function Row({ row, chat }: { row: ThreadRow; chat: Chat }): ReactElement {
  if (row.kind === 'stored') return <StoredMessage entry={row.entry} chat={chat} />;
  if (row.kind === 'queued') return <UnsentMessage queued={row.queued} chat={chat} />;
  return (
    <Text variant="tag" tone="muted" centred style={styles.day}>
      {dayName(row.time)}
    </Text>
  );
}

export function ThreadSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Bone width="60%" style={styles.bubble} />
      <Bone width="45%" style={[styles.bubble, styles.own]} />
      <Bone width="70%" style={styles.bubble} />
    </Skeleton>
  );
}

export function MessageList({ chat }: { chat: Chat }): ReactElement {
  const { history, rows } = useThread(chat.id);
  const { gutter } = useColumn();
  const list = useRef<FlashListRef<ThreadRow>>(null);
  const padding = { paddingHorizontal: gutter, paddingVertical: space.sm };

  // Sending goes to the end from anywhere.
  const last = rows.at(-1);
  const justQueued = last?.kind === 'queued' ? last.key : undefined;
  useEffect(() => {
    if (justQueued) list.current?.scrollToEnd({ animated: false });
  }, [justQueued]);

  if (history.loading || rows.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={padding}>
        {history.loading && <ThreadSkeleton />}
        {history.error && <ErrorState error={history.error} onRetry={history.retry} />}
        {!history.loading && !history.error && (
          <EmptyState
            icon="chatbubble-ellipses-outline"
            title="No messages yet"
            message={chat.closed ? undefined : 'Say hello. Only the two of you are in this chat.'}
          />
        )}
      </ScrollView>
    );
  }

  // The top day line would move when older messages arrive, and the list holds its place by its top row.
  const shown = history.hasMore ? rows.slice(1) : rows;
  return (
    <FlashList
      CellRendererComponent={ListCell}
      ref={list}
      testID="thread"
      data={shown}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) => <Row row={item} chat={chat} />}
      maintainVisibleContentPosition={FOLLOW_THE_END}
      onStartReached={history.loadMore}
      onStartReachedThreshold={1}
      ListHeaderComponent={
        <View style={styles.top}>
          {history.hasMore && (
            <Button
              kind="quiet"
              label={history.error ? "Couldn't load more. Retry" : 'Earlier messages'}
              onPress={history.error ? history.retry : history.loadMore}
            />
          )}
        </View>
      }
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={padding}
    />
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: space.sm },
  top: { alignItems: 'center' },
  bubble: { height: sizes.target, borderRadius: radii.bubble },
  own: { alignSelf: 'flex-end' },
});
