import { outgoingMessage, readMark } from '@student-social/contract/chats';
import pLimit from 'p-limit';
import type { Feature } from '../feature.ts';
import { onEvent } from '../realtime/events.ts';
import { listMessages } from './history.ts';
import { getChat, listChats } from './list.ts';
import { openChat } from './open.ts';
import { sendMessage } from './send.ts';
import { markRead } from './unread.ts';

export const chatsFeature: Feature = {
  routes(route, ctx) {
    route('GET /chats', ({ viewer, query }) => listChats(ctx, viewer, query));
    route('GET /chats/:id', ({ viewer, params }) => getChat(ctx, viewer, params.id));
    route('GET /chats/:id/messages', ({ viewer, params, query }) => listMessages(ctx, viewer, params.id, query));
    route('POST /chats', async ({ viewer, body, reply }) => {
      const { id, created } = await openChat(ctx, viewer.id, body.userId, body.listingId ?? null);
      if (!created) reply.code(200);
      return getChat(ctx, viewer, id);
    });
  },

  socket(socket, ctx) {
    const { viewer } = socket.data;
    // A burst from one client is stored in the order that it was sent.
    const inTurn = pLimit(1);
    onEvent(ctx, socket, 'message:send', outgoingMessage, async (outgoing) => ({
      message: await inTurn(() => sendMessage(ctx, viewer, outgoing)),
    }));
    onEvent(ctx, socket, 'message:read', readMark, (mark) => markRead(ctx, viewer.id, mark));
  },
};
