import type { ReactElement } from 'react';
import { ChatRow } from '@/components/chats/chat-row';
import { Screen } from '@/components/shell/screen';
import { PagedList } from '@/components/ui/paged-list';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { EmptyState } from '@/components/ui/states';
import { useChatList } from '@/hooks/use-chats';
import type { ScreenProps } from '@/lib/screens';

export function ListingChatsView({ route }: ScreenProps<'ListingChats'>): ReactElement {
  return (
    <Screen title="Enquiries">
      <PagedList
        list={useChatList(route.params.id)}
        skeleton={<RowsSkeleton />}
        renderItem={({ item }) => <ChatRow chat={item} />}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title="No enquiries yet"
            message="When a student asks about this listing, their chat shows here."
          />
        }
      />
    </Screen>
  );
}
