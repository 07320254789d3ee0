import { messageOf } from '@/lib/api-error';
import { refetchRoutes } from '@/services/cache';
import { callApi } from '@/services/http';
import { queryClient, queryKeyOf } from '@/services/query-client';
import { showToast } from '@/stores/overlays';
import { useGo } from './use-go';

/** Opens or reuses the chat and goes to it. Shows a refusal itself. */
export function useOpenChat(): (to: { userId: string; listingId?: string }) => Promise<void> {
  const go = useGo();
  return (to) =>
    callApi('POST /chats', { body: to }).then(
      (chat) => {
        const params = { id: chat.id };
        queryClient.setQueryData(queryKeyOf('GET /chats/:id', { params }), chat);
        if (!chat.lastMessage) void refetchRoutes('GET /chats');
        go.navigate('ChatThread', params);
      },
      (error: unknown) => showToast(messageOf(error)),
    );
}
