import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useApi } from '@/hooks/use-api';
import { useOverlayStore } from '@/stores/overlays';
import { answerRequests, renderInApp } from '@/testing/render';
import { SaveButton } from './save-button';

const MARK = '/me/saved/post/p1';
const REFUSAL = { error: { code: 'not_found', message: "This post isn't available" } };
const toast = () => useOverlayStore.getState().toast;
const marks = (name) => screen.findAllByRole('button', { name });

/** The same post, as two screens would read it. */
function TwoCopies() {
  const copies = [useApi('GET /posts/:id', { params: { id: 'p1' } }).data, useApi('GET /posts').data?.items[0]];
  return copies.every(Boolean) && copies.map((post, key) => <SaveButton key={key} targetType="post" target={post} />);
}

function showPost(saved, replies) {
  const post = { id: 'p1', saved };
  useOverlayStore.setState({ toast: null });
  answerRequests({ 'GET /posts/p1': post, 'GET /posts': { items: [post] }, ...replies });
  renderInApp(<TwoCopies />);
}

/** Keeps requests from the server until the returned function is called. */
function holdRequests() {
  const send = globalThis.fetch;
  let release;
  const held = new Promise((resolve) => (release = resolve));
  globalThis.fetch = (url, init) => held.then(() => send(url, init));
  return () => act(async () => release());
}

test('every copy is marked before the server answers, and unmarked when it refuses', async () => {
  showPost(false, { [`PUT ${MARK}`]: REFUSAL });
  const [first] = await marks('Save');
  const release = holdRequests();
  fireEvent.press(first);
  expect(await marks('Unsave')).toHaveLength(2);

  await release();
  expect(await marks('Save')).toHaveLength(2);
  expect(toast().message).toBe("Not saved. This post isn't available");
});

test('two quick taps that both fail leave the mark as the server has it', async () => {
  showPost(false, { [`PUT ${MARK}`]: REFUSAL, [`DELETE ${MARK}`]: REFUSAL });
  const [first] = await marks('Save');
  const release = holdRequests();
  fireEvent.press(first);
  fireEvent.press((await marks('Unsave'))[0]);
  await marks('Save');

  await release();
  await waitFor(() => expect(toast().message).toMatch(/^Still saved/));
  expect(await marks('Save')).toHaveLength(2);
});

test('Undo sends back the place that unsaving returned', async () => {
  const undo = { savedAt: '2027-01-02T08:00:00.000Z', savedPriceNad: null };
  const restore = jest.fn(() => ({}));
  showPost(true, { [`DELETE ${MARK}`]: { undo }, [`POST ${MARK}/restore`]: restore });
  fireEvent.press((await marks('Unsave'))[0]);
  await waitFor(() => expect(toast()?.action.label).toBe('Undo'));

  await act(async () => toast().action.run());
  expect(await marks('Unsave')).toHaveLength(2);
  expect(JSON.parse(restore.mock.calls[0][1].body)).toEqual(undo);
});
