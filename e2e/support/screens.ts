import type { Page } from '@playwright/test';
import { button } from './fixtures.ts';
import { loaded, type Scene } from './scene.ts';

export interface View {
  /** The student, unless given. */
  as?: keyof Scene['people'];
  path: string;
  /** Buttons to press in turn, each the first of its name. */
  press?: (string | RegExp)[];
}

/** Every screen, by its name in the navigator. A further state of one follows it after a comma. */
export function screensOf({ ids }: Scene): Record<string, View> {
  return {
    Home: { path: '/' },
    'Home, one campus': { path: '/?campusId=unam-rundu' },
    PostDetail: { path: `/posts/${ids.post}` },
    Compose: { path: '/compose' },
    Campus: { path: '/campuses/unam-rundu' },
    Profile: { path: '/profile' },
    'Profile, listings': { path: '/profile?tab=listings' },
    'Profile, saved': { path: '/profile?tab=saved' },
    Student: { path: '/u/hanna' },
    EditProfile: { path: '/profile/edit' },
    FindStudents: { path: '/students' },
    Notifications: { path: '/notifications' },
    StoryViewer: { path: `/stories/${ids.storyteller}`, press: ['Pause'] },
    AddStory: { path: '/add-story' },
    Events: { path: '/events' },
    EventDetail: { path: `/events/${ids.event}` },
    EventForm: { path: '/organise' },
    Marketplace: { path: '/marketplace' },
    ListingDetail: { path: `/listings/${ids.listing}` },
    'ListingDetail, own': { path: `/listings/${ids.ownListing}` },
    ListingForm: { path: '/sell' },
    'ListingForm, refused': { path: '/sell', press: ['Publish listing'] },
    ListingChats: { path: `/listings/${ids.ownListing}/chats` },
    Chats: { path: '/chats' },
    ChatThread: { path: `/chats/${ids.chat}` },
    Settings: { path: '/settings' },
    Password: { path: '/settings/password' },
    BlockedStudents: { path: '/settings/blocked' },
    DeleteAccount: { path: '/settings/delete' },
    Legal: { path: '/legal/privacy' },
    NotFound: { path: '/no/such/page' },
    VerifyStudent: { as: 'moderator', path: '/settings/verify' },
    Reports: { as: 'moderator', path: '/reports' },
    Welcome: { as: 'visitor', path: '/welcome' },
    SignIn: { as: 'visitor', path: '/sign-in' },
    EmailCode: { as: 'visitor', path: '/code/create' },
    ProfileSetup: { as: 'newcomer', path: '/setup' },
  };
}

/** Sheets, dialogs and the viewer, by the name of the dialog that opens. */
export function overlaysOf({ ids }: Scene): Record<string, View> {
  const post = `/posts/${ids.post}`;
  return {
    'Choose a place': { path: '/', press: ['Other places'] },
    Reactions: { path: '/', press: ['Choose a reaction'] },
    'Replies and reactions': { path: post, press: [/comments?\. /] },
    Post: { path: post, press: ['Post options'] },
    Report: { path: post, press: ['Post options', 'Report'] },
    Block: { path: post, press: ['Post options', 'Block'] },
    'Photo viewer': { path: `/listings/${ids.listing}`, press: [/^Open photo/] },
    'Price range': { path: '/marketplace', press: ['Price'] },
    'Choose a date': { path: '/events', press: ['Date'] },
    'Choose a campus': { path: '/profile/edit', press: [/^Campus/] },
  };
}

/** Loads the view's address and presses its buttons. */
export async function showView(page: Page, { path, press = [] }: View): Promise<void> {
  await page.goto(path);
  await loaded(page);
  for (const name of press) await button(page, name).first().click();
  await loaded(page);
}
