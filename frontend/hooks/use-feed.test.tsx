import { act, waitFor } from '@testing-library/react-native';
import { dropCached, patchCached, refetchRoutes } from '@/services/cache';
import { postKey } from '@/services/post-watch';
import { queryClient } from '@/services/query-client';
import { useOwnPostStore } from '@/stores/own-post';
import { answerRequests, renderInApp } from '@/testing/render';
import { useFeed } from './use-feed';

const RUNDU = { id: 'unam-rundu', name: 'Rundu Campus', institution: 'UNAM', institutionShort: 'UNAM', town: 'Rundu' };
const post = (id: string) => ({ id, campusId: RUNDU.id, commentCount: 0 });

/** A feed of Rundu over a server that holds `ids`, newest first, and serves two a page. */
async function openFeed(ids: string[]) {
  const scene = { ids, atTop: true, requests: 0, gate: Promise.resolve(), feed: undefined };
  const answer = answerRequests({
    'GET /campuses': { items: [RUNDU], nextCursor: null },
    'GET /posts': (url) => {
      scene.requests++;
      const rest = scene.ids.slice(scene.ids.indexOf(new URL(url).searchParams.get('cursor')) + 1);
      return { items: rest.slice(0, 2).map(post), nextCursor: rest.length > 2 ? rest[1] : null };
    },
  });
  globalThis.fetch = (...request) => scene.gate.then(() => answer(...request));

  const scroller = { active: true, isAtTop: () => scene.atTop, goToTop: () => void (scene.atTop = true) };
  function Reader({ onRead }) {
    onRead(useFeed({ town: 'Rundu' }, scroller));
    return null;
  }
  renderInApp(<Reader onRead={(feed) => (scene.feed = feed)} />);
  const expectListed = (listed: string) =>
    waitFor(() => expect(scene.feed.items.map(({ id }) => id).join('')).toBe(listed), { timeout: 15_000 });
  await expectListed(ids.slice(0, 2).join(''));
  return { scene, expectListed };
}

test('a change made while the next page loads is kept', async () => {
  const { scene, expectListed } = await openFeed([...'abcd']);
  let release;
  scene.gate = new Promise((resolve) => (release = resolve));
  await act(async () => scene.feed.loadMore());
  act(() => {
    dropCached(({ id }) => id === 'a');
    patchCached('b', { commentCount: 1 });
  });
  release();
  await expectListed('bcd');
  expect(scene.feed.items[0].commentCount).toBe(1);
});

test('a feed that is out of date keeps its place for a reader, in one request, until they refresh', async () => {
  const { scene, expectListed } = await openFeed([...'bcde']);
  act(() => scene.feed.loadMore());
  await expectListed('bcde');

  Object.assign(scene, { atTop: false, ids: [...'acde'], requests: 0 });
  await act(() => refetchRoutes('GET /posts'));
  await expectListed('cde');
  expect([scene.feed.hasNewPosts, scene.requests]).toEqual([true, 1]);

  await act(() => scene.feed.refresh());
  await expectListed('ac');
  expect([scene.feed.hasNewPosts, scene.requests, scene.atTop]).toEqual([false, 2, true]);
});

test('an own post shows at the top before the server answers again', async () => {
  const { scene, expectListed } = await openFeed([...'bc']);
  Object.assign(scene, { atTop: false, ids: [...'abc'] });
  let release;
  scene.gate = new Promise((resolve) => (release = resolve));
  act(() => useOwnPostStore.setState({ post: post('a') }));
  await expectListed('abc');
  expect(scene.atTop).toBe(true);
  release();
  await expectListed('ab');
});

test('a post that a refresh finds gone no longer opens from any cached copy', async () => {
  const { scene, expectListed } = await openFeed([...'ab']);
  for (const id of scene.ids) queryClient.setQueryData(postKey(id), post(id));
  scene.ids = ['b'];
  await act(() => scene.feed.refresh());
  await expectListed('b');
  expect(['a', 'b'].map((id) => queryClient.getQueryData(postKey(id)))).toEqual([undefined, post('b')]);
});
