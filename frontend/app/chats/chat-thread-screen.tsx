import type { Chat } from '@student-social/contract/chats';
import { Fragment, type ReactElement } from 'react';
import { ClosedNotice } from '@/components/chats/closed-notice';
import { MessageComposer } from '@/components/chats/message-composer';
import { MessageList, ThreadSkeleton } from '@/components/chats/message-list';
import { PinnedListing } from '@/components/chats/pinned-listing';
import { LoadedPage } from '@/components/shell/loaded-page';
import { Screen } from '@/components/shell/screen';
import { IconButton } from '@/components/ui/icon-button';
import { useChatById } from '@/hooks/use-chats';
import { useGo } from '@/hooks/use-go';
import { blockAction, reportAction, unblockAction } from '@/hooks/use-safety';
import type { ScreenProps } from '@/lib/screens';
import { chatTitle } from '@/lib/thread';
import { showMenu } from '@/stores/overlays';

function ChatOptions({ chat: { other, blockedByMe } }: { chat: Chat }): ReactElement | null {
  const go = useGo();
  if (!other) return null;
  const open = (): void =>
    showMenu(other.displayName, [
      { label: 'View profile', icon: 'person-outline', run: () => go.navigate('Student', { handle: other.handle }) },
      reportAction('user', other.id),
      blockedByMe ? unblockAction(other) : blockAction(other),
    ]);
  return <IconButton icon="ellipsis-horizontal" color="surface" label="Chat options" onPress={open} />;
}

export function ChatThreadView({ route }: ScreenProps<'ChatThread'>): ReactElement {
  const query = useChatById(route.params.id);
  return (
    <Screen
      title={query.data ? chatTitle(query.data) : 'Chat'}
      actions={query.data && <ChatOptions chat={query.data} />}
    >
      <LoadedPage query={query} skeleton={<ThreadSkeleton />}>
        {(chat) => (
          // Going from one chat to another reuses this screen.
          <Fragment key={chat.id}>
            <PinnedListing chat={chat} />
            <MessageList chat={chat} />
            {chat.closed ? <ClosedNotice chat={chat} /> : <MessageComposer chatId={chat.id} />}
          </Fragment>
        )}
      </LoadedPage>
    </Screen>
  );
}
