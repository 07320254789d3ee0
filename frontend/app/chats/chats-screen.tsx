import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import type { Chat } from '@student-social/contract/chats';
import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ChatRow } from '@/components/chats/chat-row';
import { TabScreen } from '@/components/shell/tab-screen';
import { Button } from '@/components/ui/button';
import { PagedList } from '@/components/ui/paged-list';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useChatList } from '@/hooks/use-chats';
import { useGo } from '@/hooks/use-go';
import { space } from '@/styles/tokens';

export function ChatsView(): ReactElement {
  const go = useGo();
  const list = useRef<FlashListRef<Chat>>(null);
  useScrollToTop(list);

  return (
    <TabScreen>
      <PagedList
        ref={list}
        list={useChatList()}
        skeleton="row"
        renderItem={({ item }) => <ChatRow chat={item} />}
        ListHeaderComponent={
          <Text role="heading" aria-level={2} variant="heading" tone="teal" style={styles.title}>
            Chats
          </Text>
        }
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title="No chats yet"
            message="Message a student from their profile, a listing or an event."
          >
            <Button icon="search" label="Find someone to message" onPress={() => go.navigate('FindStudents')} />
          </EmptyState>
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({ title: { paddingBottom: space.md } });
