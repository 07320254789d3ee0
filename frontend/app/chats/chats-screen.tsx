import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import type { Chat } from '@student-social/contract/chats';
import { useRef, type ReactElement } from 'react';
import { ChatRow } from '@/components/chats/chat-row';
import { TabScreen } from '@/components/shell/tab-screen';
import { Button } from '@/components/ui/button';
import { ListTitle } from '@/components/ui/list-title';
import { PagedList } from '@/components/ui/paged-list';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { EmptyState } from '@/components/ui/states';
import { useChatList } from '@/hooks/use-chats';
import { useGo } from '@/hooks/use-go';

export function ChatsView(): ReactElement {
  const go = useGo();
  const chats = useChatList();
  const list = useRef<FlashListRef<Chat>>(null);
  useScrollToTop(list);

  return (
    <TabScreen>
      <PagedList
        ref={list}
        list={chats}
        skeleton={<RowsSkeleton />}
        renderItem={({ item }) => <ChatRow chat={item} />}
        ListHeaderComponent={<ListTitle list={chats}>Chats</ListTitle>}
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
