import type { Place } from '@student-social/contract/common';
import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParams = {
  Home: Place | undefined;
  Events: Place | undefined;
  Marketplace: Place | undefined;
  Chats: undefined;
  Profile: { tab?: string } | undefined;
};

export type ScreenParams = {
  Welcome: undefined;
  SignIn: undefined;
  EmailCode: { purpose: 'create' | 'sign-in' | 'reset' };
  ProfileSetup: undefined;
  Legal: { page: 'terms' | 'rules' | 'privacy' };
  NotFound: undefined;

  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Compose: undefined;
  PostDetail: { id: string };
  Campus: { id: string };
  FindStudents: undefined;
  Notifications: undefined;
  Student: { handle: string; tab?: string };
  EditProfile: undefined;
  Settings: undefined;
  Password: undefined;
  VerifyStudent: undefined;
  BlockedStudents: undefined;
  DeleteAccount: undefined;
  Reports: undefined;
  ListingDetail: { id: string };
  /** `id` edits a listing; `from` starts a new one from a sold one. */
  ListingForm: { id?: string; from?: string } | undefined;
  ListingChats: { id: string };
  EventDetail: { id: string };
  EventForm: { id?: string } | undefined;
  ChatThread: { id: string };
  StoryViewer: { authorId: string };
  AddStory: undefined;
};

/** The props of the screen with this name. */
export interface ScreenProps<Name extends keyof (ScreenParams & TabParams)> {
  route: { params: (ScreenParams & TabParams)[Name] };
}
