import { UPLOAD_IN_USE } from '@student-social/contract/media-rules';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { disk, send } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { ApiFailure, unreachable } from '@/lib/api-error';
import { closeAccount, openAccount } from '@/services/account-storage';
import { eraseMediaAtSignOut } from '@/services/device-media';
import { useConnectionStore } from '@/stores/connection';
import { useOverlayStore } from '@/stores/overlays';
import { useSessionStore } from '@/stores/session';
import { answerRequests, SAMPLE_ME } from '@/testing/render';
import { useAttachments } from './use-attachments';

jest.mock('expo-file-system', () => require('@/testing/file-system-stand-in'));
jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock('expo-image-picker', () => ({
  VideoExportPreset: {},
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(async () => ({ assets: null })),
  launchImageLibraryAsync: jest.fn(),
}));

const MB = 2 ** 20;
const overlays = () => useOverlayStore.getState();
const idOf = (number) => `00000000-0000-7000-8000-00000000000${number}`;
const pathOf = (number) => `0${number}/${idOf(number)}.webp`;
const accepted = (number) => ({ status: 201, body: JSON.stringify({ path: pathOf(number) }) });
const draftFiles = () => [...disk.keys()].filter((uri) => uri.startsWith(`document/drafts/${SAMPLE_ME.id}/`));

const photo = (mimeType = 'image/jpeg') => ({ type: 'image', uri: 'cache/photo', width: 3000, height: 4000, mimeType });
function video(seconds, bytes = MB) {
  disk.set('cache/clip.mov', bytes);
  return { type: 'video', uri: 'cache/clip.mov', duration: seconds * 1000 };
}

async function pickFrom(assets, purpose = 'post') {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets });
  const { result } = renderHook(() => useAttachments(purpose));
  return { result, picked: await result.current.pick({ max: 4, video: true, from: 'library' }) };
}

const upload = (result, attachments) => act(() => result.current.upload(attachments).catch((error) => error));

const resize = jest.fn();
eraseMediaAtSignOut();

beforeEach(async () => {
  await closeAccount({ erase: true });
  await openAccount(SAMPLE_ME.id);
  jest.clearAllMocks();
  useSessionStore.setState({ me: SAMPLE_ME, token: 'sample-token' });
  useConnectionStore.setState({ deviceOnline: true, serverAnswers: true });
  useOverlayStore.setState({ toast: null, question: null, menu: null });
  async function saveAsync({ format }) {
    disk.set(`cache/reduced.${format}`, 300_000);
    return { uri: `cache/reduced.${format}` };
  }
  resize.mockReturnValue({ renderAsync: async () => ({ saveAsync, release() {} }) });
  ImageManipulator.manipulate.mockReturnValue({ resize, release() {} });
});

test('photos are reduced, kept in the account’s folder, and erased with the image cache at sign-out', async () => {
  const { picked } = await pickFrom([photo(), photo('image/png')]);
  expect(resize).toHaveBeenCalledWith({ width: 1200 });
  expect(picked.map(({ key }) => key.split('.')[1])).toEqual(['jpeg', 'webp']);
  expect(draftFiles()).toHaveLength(2);

  await closeAccount({ erase: true });
  expect(draftFiles()).toEqual([]);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

test("the picker's copies do not stay behind, and a photo of unknown size is not shrunk to nothing", async () => {
  disk.clear();
  disk.set('cache/photo', 8 * MB).set('cache/unmeasured.heic', 2 * MB);
  const unmeasured = { type: 'image', uri: 'cache/unmeasured.heic', width: 0, height: 0 };
  const { picked } = await pickFrom([photo(), unmeasured, video(5)]);
  expect(picked.map(({ bytes }) => bytes)).toEqual([300_000, 2 * MB, MB]);
  expect([...disk.keys()]).toEqual(draftFiles());
});

test('a video that is too long is left out before anything is sent', async () => {
  expect((await pickFrom([video(31)], 'story')).picked).toEqual([]);
  expect(overlays().toast.message).toMatch(/at most 30 seconds/);
});

test('a fifth photo is left out, with a reason', async () => {
  expect((await pickFrom(Array(5).fill(photo()))).picked).toHaveLength(4);
  expect(overlays().toast.message).toMatch(/1 was left out/);
});

test.each([
  [
    'camera',
    () => ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false }),
    /turn on Camera/,
  ],
  [
    'library',
    () => ImagePicker.launchImageLibraryAsync.mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' }),
    /turn on Photos/,
  ],
])('a denied %s permission explains how to enable it', async (from, deny, advice) => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  deny();
  const { result } = renderHook(() => useAttachments('post'));

  expect(await result.current.pick({ max: 1, from })).toEqual([]);
  expect(overlays().question.message).toMatch(advice);
  overlays().question.answer(true);
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
});

test('the menu can film a video, and backing out of it picks nothing', async () => {
  const { result } = renderHook(() => useAttachments('story'));
  const filming = result.current.pick({ max: 1, video: true });
  overlays()
    .menu.actions.find(({ label }) => label === 'Film a video')
    .run();
  await filming;
  expect(ImagePicker.launchCameraAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: ['videos'], videoMaxDuration: 30 }),
  );

  const dismissed = result.current.pick({ max: 1 });
  overlays().menu.onCancel();
  expect(await dismissed).toEqual([]);
});

test('offline, nothing opens and the reason is given', async () => {
  useConnectionStore.setState({ deviceOnline: false });
  expect((await pickFrom([photo()])).picked).toEqual([]);
  expect(overlays().toast.message).toMatch(/offline/);
});

test('Retry resends only what failed, and whatever the server has swept', async () => {
  const { result, picked } = await pickFrom([photo(), photo()]);
  send.mockResolvedValueOnce(accepted(1)).mockRejectedValueOnce(new Error('Connection lost'));
  expect(await upload(result, picked)).toMatchObject({ code: 'unreachable' });
  expect(send.mock.calls[0][2]).toMatchObject({ fieldName: 'file', headers: { authorization: 'Bearer sample-token' } });

  answerRequests({ [`GET /uploads/${idOf(1)}`]: { status: 'ready' } });
  send.mockResolvedValueOnce(accepted(2));
  expect(await upload(result, picked)).toEqual([pathOf(1), pathOf(2)]);

  send.mockResolvedValueOnce(accepted(3));
  expect(await upload(result, picked)).toEqual([pathOf(1), pathOf(3)]);
  expect(send).toHaveBeenCalledTimes(4);
});

test('a large video asks first, shows progress, and can be cancelled', async () => {
  const { result, picked } = await pickFrom([video(20, 40 * MB)]);
  send.mockImplementationOnce((_uri, _url, { onProgress, signal }) => {
    onProgress({ bytesSent: 1, totalBytes: 4 });
    return new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))));
  });
  let sending;
  await act(async () => void (sending = result.current.upload(picked)));
  expect(overlays().question.message).toMatch(/40 MB/);
  expect(send).not.toHaveBeenCalled();

  await act(async () => overlays().question.answer(true));
  expect(result.current.progress).toBe(0.25);
  await act(async () => result.current.cancel());
  expect([await sending, result.current.progress]).toEqual([null, null]);
  expect(draftFiles()).toHaveLength(1);
});

test('a video that the server cannot compress fails with its reason', async () => {
  const { result, picked } = await pickFrom([video(5)]);
  send.mockResolvedValueOnce(accepted(1));
  answerRequests({ [`GET /uploads/${idOf(1)}`]: { status: 'failed', message: 'This video is damaged' } });
  expect(await upload(result, picked)).toMatchObject({ message: 'This video is damaged' });
});

test('signing out ends an upload, so that its draft is never sent as the next student', async () => {
  const { result, picked } = await pickFrom([photo()]);
  let answer;
  send.mockImplementationOnce(() => new Promise((resolve) => (answer = resolve)));
  const create = jest.fn();
  let sending;
  await act(async () => void (sending = result.current.publish({ attachments: picked, clientId: 'first', create })));

  await closeAccount({ erase: true });
  await act(async () => answer(accepted(1)));
  expect(await sending).toBeNull();
  expect(create).not.toHaveBeenCalled();
});

test.each([
  ['is still up', async () => ({ status: 'active' }), false],
  ['was sold', async () => ({ status: 'sold' }), true],
  ['was deleted', () => Promise.reject(new ApiFailure('not_found', 'Gone')), true],
  ['holds its photo', () => Promise.reject(new ApiFailure('invalid', UPLOAD_IN_USE)), true],
])('a draft whose unanswered try %s ends with a record that is up', async (_what, earlierRecord, startsAgain) => {
  const { result, picked } = await pickFrom([photo()], 'listing');
  send.mockReset().mockResolvedValueOnce(accepted(1)).mockResolvedValueOnce(accepted(2));
  answerRequests({ [`GET /uploads/${idOf(1)}`]: { status: 'ready' } });
  const create = jest.fn(async () => ({ status: 'active' }));
  create.mockRejectedValueOnce(unreachable()).mockImplementationOnce(earlierRecord);
  let clientId = 'first';
  const draft = { attachments: picked, create, stands: ({ status }) => status === 'active' };
  const publish = () =>
    act(() => result.current.publish({ ...draft, clientId, keepClientId: (id) => (clientId = id) }).catch((e) => e));

  expect(await publish()).toMatchObject({ code: 'unreachable' });
  expect(await publish()).toEqual({ status: 'active' });
  expect(clientId !== 'first').toBe(startsAgain);
  expect(create).toHaveBeenLastCalledWith([pathOf(startsAgain ? 2 : 1)], clientId);
});
