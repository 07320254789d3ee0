import { readdirSync } from 'node:fs';
import path from 'node:path';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { DeviceEventEmitter, Dimensions, Modal, Platform, StyleSheet } from 'react-native';
import { showToast, useOverlayStore } from '@/stores/overlays';
import { useReportTargetStore } from '@/stores/report-target';
import { useSessionStore } from '@/stores/session';
import { rememberMe } from '@/services/session';
import { startServices } from '@/services/start-up';
import { SAMPLE_ME } from '@/testing/render';
import { IDS, serveSamples } from '@/testing/sample-server';
import { AppRoot } from './app-root';

jest.mock('expo-linking', () => ({ createURL: () => 'studentsocial://', getLinkingURL: jest.fn() }));
jest.mock('@/services/connectivity', () => ({ watchConnectivity() {} }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('socket.io-client', () => ({
  io: () => Object.assign(new (require('node:events'))(), { connect() {}, disconnect() {} }),
}));
// Nothing is laid out here, so a list would have no room for a row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: box(100),
  };
});

startServices();

const VISITOR = null;
const NEWCOMER = {
  ...SAMPLE_ME,
  hasProfile: false,
  handle: null,
  displayName: null,
  campusId: null,
  studyField: null,
  year: null,
};
const MODERATOR = { ...SAMPLE_ME, role: 'moderator' };

/** A screen's file, the link that opens it, words that show once it has loaded, and who is signed in. */
const CASES = [
  ['welcome', '', /Meet students across Namibia/, VISITOR],
  ['sign-in', 'sign-in', 'Welcome back', VISITOR],
  ['email-code', 'code/create', "What's your e-mail?", VISITOR],
  ['legal', 'legal/privacy', /help@example.com/, VISITOR],
  ['profile-setup', '', /One last step/, NEWCOMER],
  ['home', '', /Study group at five/],
  ['compose', 'compose', 'UNAM · Main Campus'],
  ['post-detail', `posts/${IDS.post}`, 'Count me in'],
  ['campus', 'campuses/unam-rundu', '3 posts this week'],
  ['story-viewer', `stories/${IDS.selma}`, 'Selma ǁGaroës'],
  ['add-story', 'add-story', 'Share a moment'],
  ['events', 'events', 'Netball final'],
  ['event-detail', `events/${IDS.event}`, 'Message organiser'],
  ['event-form', 'organise', 'Publish event'],
  ['marketplace', 'marketplace', 'N$ 450.50'],
  ['listing-detail', `listings/${IDS.listing}`, 'Message seller'],
  ['listing-form', 'sell', 'Publish listing'],
  ['chats', 'chats', 'Still for sale'],
  ['listing-chats', `listings/${IDS.listing}/chats`, 'Still for sale'],
  ['chat-thread', `chats/${IDS.chat}`, 'Still for sale'],
  ['notifications', 'notifications', 'Count me in'],
  ['find-students', 'students', 'Nursing at other campuses'],
  ['profile', 'profile', /Study group at five/],
  ['profile', 'profile?tab=saved', /Study group at five/],
  ['student', 'u/selma?tab=listings', 'Anatomy textbook'],
  ['edit-profile', 'profile/edit', 'UNAM · Main Campus'],
  ['settings', 'settings', 'Message notifications'],
  ['password', 'settings/password', 'Change your password'],
  ['verify-student', 'settings/verify', 'Show that you study at UNAM'],
  ['blocked-students', 'settings/blocked', '@selma'],
  ['delete-account', 'settings/delete', 'Delete my account'],
  ['reports', 'reports', 'Asks for a deposit', MODERATOR],
  ['not-found', 'no/such/page', "There's nothing at this address"],
].map(([name, link, words, me = SAMPLE_ME]) => ({ name, link, words, me }));

const SCREEN_FILES = Object.fromEntries(
  readdirSync(__dirname, { recursive: true })
    .filter((file) => file.endsWith('-screen.tsx'))
    .map((file) => [path.basename(file, '-screen.tsx'), path.join(__dirname, file)]),
);

const PATIENT = { timeout: 45_000 };

async function startApp(link, me = SAMPLE_ME) {
  serveSamples(me);
  getLinkingURL.mockReturnValue(`studentsocial://${link}`);
  if (me) await rememberMe(me);
  useSessionStore.setState({ ready: true, me, token: me && 'sample-token' });
  render(<AppRoot />);
}

/** A browser draws these, and a phone does not. */
function stringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(stringsOutsideText);
}

let errors;
beforeAll(() => require('./navigation/later-screens'), 180_000);
beforeEach(() => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } });
  errors = jest
    .spyOn(console, 'error')
    .mockImplementation(() => {})
    .mockClear();
});
afterEach(() => {
  // Replies and lists' own timers arrive between a test's steps, which is all that this warning says.
  expect(errors.mock.calls.filter(([text]) => !String(text).includes('not wrapped in act'))).toEqual([]);
});

test('every screen has a case', () => {
  expect(new Set(CASES.map(({ name }) => name))).toEqual(new Set(Object.keys(SCREEN_FILES)));
});

test.each(CASES)('$name opens from the link "$link"', async ({ name, link, words, me }) => {
  await startApp(link, me);

  expect(await screen.findAllByText(words, {}, PATIENT)).not.toEqual([]);
  const [View] = Object.values(require(SCREEN_FILES[name]));
  expect(screen.UNSAFE_getAllByType(View)).toHaveLength(1);
  expect([screen.toJSON()].flat().flatMap(stringsOutsideText)).toEqual([]);
});

test('the notification that started the app opens its chat', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: { chatId: IDS.chat } } } },
  });
  await startApp('');

  expect(await screen.findByText('Still for sale', {}, PATIENT)).toBeOnTheScreen();
});

test('a toast shows above the keyboard', async () => {
  await startApp('sign-in', VISITOR);
  await screen.findByText('Welcome back', {}, PATIENT);

  act(() => {
    const endCoordinates = { screenX: 0, screenY: 544, width: 390, height: 252 };
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', { endCoordinates });
    showToast('We sent a new code');
  });

  expect(StyleSheet.flatten(screen.UNSAFE_getByProps({ role: 'status' }).props.style).bottom).toBeGreaterThan(300);
});

test('going back from a half-written report asks within its one modal, and keeps the note', async () => {
  await startApp('');
  act(() => useReportTargetStore.setState({ target: { targetType: 'post', targetId: IDS.post } }));
  fireEvent.changeText(await screen.findByLabelText('Note (optional)', {}, PATIENT), 'Asks for a deposit');

  const sheet = screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible);
  act(() => sheet.props.onRequestClose());
  expect(useOverlayStore.getState().question).toBeNull();
  fireEvent.press(screen.getByText('Keep writing'));

  expect(screen.getByDisplayValue('Asks for a deposit')).toBeOnTheScreen();
  act(() => useReportTargetStore.setState({ target: null }));
});
