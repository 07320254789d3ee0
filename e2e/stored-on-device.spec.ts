import { messageBox } from './support/chats.ts';
import { expect, test } from './support/fixtures.ts';

test('drafts and a queued message, as release 1.0.0 stored them, open whole', async ({ server, open }) => {
  const [student, friend] = [await server.student(), await server.student()];
  const chatId = (await student.post('/chats', { userId: friend.id })).body.id;
  const postId = (await friend.post('/posts', { text: 'A post' })).body.id;
  const stored = {
    'post-draft': { text: 'A post draft', attachments: [], clientId: null },
    'comment-drafts': { byPost: { [postId]: { text: 'A comment draft' } } },
    'chat-drafts': { drafts: { [chatId]: { text: 'A chat draft' } } },
    'send-queue': {
      queue: [{ clientId: 'queued', chatId, text: 'A queued message', queuedAt: '2027-01-06T08:00:00.000Z' }],
    },
    'form-drafts': {
      drafts: {
        'listing:new': {
          clientId: 'listing',
          sent: false,
          values: {
            title: 'A listing draft',
            category: 'bags',
            priceNad: '150,50',
            condition: '',
            description: '',
            photos: [],
            isMonthlyRent: true,
            availableFrom: '',
          },
        },
      },
    },
  };
  const localStorage = Object.entries(stored).map(([name, state]) => ({
    name: `account:${student.id}:${name}`,
    value: JSON.stringify({ state: { ...state, restored: true }, version: 1 }),
  }));

  const page = await open(student, '/compose', {
    storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
  });
  await expect(page.getByRole('textbox', { name: 'Post text' })).toHaveValue('A post draft');
  await expect.poll(() => friend.all(`/chats/${chatId}/messages`)).toMatchObject([{ text: 'A queued message' }]);
  await page.goto(`/chats/${chatId}`);
  await expect(messageBox(page)).toHaveValue('A chat draft');
  await page.goto(`/posts/${postId}`);
  await expect(page.getByRole('textbox', { name: 'Add a comment' })).toHaveValue('A comment draft');
  await page.goto('/sell');
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('A listing draft');
});
