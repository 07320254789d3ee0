import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { View } from 'react-native';
import { useApi } from '@/hooks/use-api';
import { queryClient, queryKeyOf } from '@/services/query-client';
import { useOverlayStore } from '@/stores/overlays';
import { answerRequests, renderInApp } from '@/testing/render';
import { PostActions } from './post-actions';

jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(async () => {}), ImpactFeedbackStyle: { Light: 'light' } }));

const params = { id: 'p1' };
const POST = {
  ...params,
  reactionCounts: { like: 2 },
  commentCount: 1,
  campusReach: 2,
  myReaction: null,
  saved: false,
};
const button = (name) => screen.getByRole('button', { name });

function CachedPost() {
  return <PostActions post={useApi('GET /posts/:id', { params }).data} onComment={() => {}} />;
}

function renderAnswering(replies) {
  const fetch = answerRequests(replies);
  queryClient.setQueryData(queryKeyOf('GET /posts/:id', { params }), POST);
  renderInApp(<CachedPost />);
  return fetch;
}

test('a long press opens the five, and a choice shows at once, with a haptic for each', async () => {
  View.prototype.measureInWindow.mockImplementation((report) => report(12, 400));
  renderAnswering({
    'PUT /posts/p1/reaction': { ...POST, reactionCounts: { like: 2, love: 1 }, myReaction: 'love', campusReach: 3 },
  });
  impactAsync.mockClear();

  fireEvent(button('Like'), 'longPress');
  fireEvent.press(button('Love'));
  expect(button(/^2 like, 1 love, 1 comment/)).toBeTruthy();
  expect(impactAsync).toHaveBeenCalledTimes(2);
  expect(await screen.findByText('Replies and reactions from 3 campuses')).toBeTruthy();
  expect(button(/^2 like, 1 love, 1 comment/)).toBeTruthy();
});

test('six quick taps cost two requests, and end withdrawn', async () => {
  const fetch = renderAnswering({
    'PUT /posts/p1/reaction': { ...POST, reactionCounts: { like: 3 }, myReaction: 'like' },
    'DELETE /posts/p1/reaction': { ...POST, commentCount: 9 },
  });
  for (let taps = 0; taps < 6; taps++) fireEvent.press(button('Like'));
  expect(await screen.findByRole('button', { name: /^2 like, 9 comments/ })).toBeTruthy();
  expect(fetch.mock.calls.map(([, { method }]) => method)).toEqual(['PUT', 'DELETE']);
});

test('a refusal rolls back and says why', async () => {
  renderAnswering({ 'PUT /posts/p1/reaction': { error: { code: 'not_found', message: "This post isn't available" } } });
  fireEvent.press(button('Like'));
  expect(button(/^3 like/)).toBeTruthy();
  await waitFor(() => expect(button(/^2 like/)).toBeTruthy());
  expect(useOverlayStore.getState().toast.message).toBe("Your reaction wasn't saved. This post isn't available");
});
