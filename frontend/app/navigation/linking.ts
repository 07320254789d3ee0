import type { LinkingOptions } from '@react-navigation/native';
import { createURL, getLinkingURL } from 'expo-linking';
import type { ScreenParams } from '@/lib/screens';
import { SERVER_URL } from '@/services/server-address';

export const linking: LinkingOptions<ScreenParams> = {
  prefixes: [createURL('/'), SERVER_URL],
  // Phones only. The default gives up after 150 ms, which loses the link on a slow start.
  getInitialURL: getLinkingURL,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Events: 'events', Marketplace: 'marketplace', Chats: 'chats', Profile: 'profile' } },
      Welcome: 'welcome',
      SignIn: 'sign-in',
      EmailCode: 'code/:purpose',
      ProfileSetup: 'setup',
      Legal: 'legal/:page',
      NotFound: '*',
      Compose: 'compose',
      PostDetail: 'posts/:id',
      Campus: 'campuses/:id',
      FindStudents: 'students',
      Notifications: 'notifications',
      Student: 'u/:handle',
      EditProfile: 'profile/edit',
      Settings: 'settings',
      Password: 'settings/password',
      VerifyStudent: 'settings/verify',
      BlockedStudents: 'settings/blocked',
      DeleteAccount: 'settings/delete',
      Reports: 'reports',
      ListingDetail: 'listings/:id',
      ListingForm: 'sell',
      ListingChats: 'listings/:id/chats',
      EventDetail: 'events/:id',
      EventForm: 'organise',
      ChatThread: 'chats/:id',
      StoryViewer: 'stories/:authorId',
      AddStory: 'add-story',
    },
  },
};
