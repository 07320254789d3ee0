import { ERASE_AFTER_DAYS, STORY } from '@student-social/contract/limits';
import type { ScreenParams } from '@/lib/screens';

export type LegalPageName = ScreenParams['Legal']['page'];

interface LegalPage {
  title: string;
  summary: string;
  /** A heading and its text. */
  sections: [string, string][];
}

/** The privacy page describes what this software does. Change it in the same commit as the behaviour. */
export const LEGAL_PAGES: Record<LegalPageName, LegalPage> = {
  terms: {
    title: 'Terms',
    summary: 'By creating an account you agree to these terms and to the community rules.',
    sections: [
      [
        'Your account',
        'Use your own e-mail address, and keep your password and codes to yourself. You are responsible for what is done from your account.',
      ],
      [
        'What you share',
        'It stays yours. You allow the operator of this service to store it, resize it and show it to other students until you delete it. Share only what you have the right to share.',
      ],
      [
        'Buying, selling and events',
        'The app only puts students in touch. It takes no payments, checks no items, rooms or events, and is no party to your deals. "Verified student" means only that someone received a code at a student address.',
      ],
      [
        'Moderation',
        'Moderators may hide content or suspend an account that breaks the community rules or the law. If you think they made a mistake, contact the operator.',
      ],
      [
        'No guarantees',
        'The service is offered as it is, and may change or be unavailable. You can delete your account in Settings at any time.',
      ],
    ],
  },
  rules: {
    title: 'Community rules',
    summary: 'Students from every campus meet here. Keep it a place you would want to come back to.',
    sections: [
      [
        'Be respectful',
        'No bullying, threats or hate, whether about ethnicity, language, gender, sexuality, religion or disability.',
      ],
      ['Be yourself', "Don't pretend to be another person, a lecturer or an institution."],
      ['Respect privacy', "Don't share anyone's photos, messages, marks or contact details without their permission."],
      [
        'Trade honestly',
        'Describe items and rooms as they are. No scams, stolen goods, weapons, drugs, exam papers or assignments for sale. Meet in a public place, and see an item or room before you pay.',
      ],
      ['Keep it suitable', 'No sexual or violent content, and no spam.'],
      [
        'Speak up',
        'Report what breaks these rules, and block anyone you would rather not hear from. They are not told who reported them.',
      ],
    ],
  },
  privacy: {
    title: 'Privacy',
    summary: 'There are no adverts and no trackers, and the app never asks for your location or contacts.',
    sections: [
      [
        'What is stored',
        'Your e-mail address and any student address you confirm, your profile, and what you post, list, save, answer, view in stories, block, report and send in chats. Also an id for each device that gets notifications. Passwords are stored only as hashes. Your network address is used to limit abuse and may appear in server logs.',
      ],
      [
        'Who sees it',
        'Anyone who signs in can see your profile, posts, comments, reactions, stories, events and listings. Other students never see your e-mail address or what you saved. Chats are not end-to-end encrypted: a moderator sees a message only when someone in that chat reports it, but the operator has access to the database.',
      ],
      [
        'Photos and videos',
        `Location and camera details are removed from every upload. Stories disappear after ${STORY.lifetimeHours} hours.`,
      ],
      [
        'On your device',
        'The app keeps what you last saw, your drafts and unsent messages, so that it works offline. Signing out removes them. On the web, one cookie keeps you signed in.',
      ],
      [
        'Other services',
        "Codes are sent through the operator's mail server. If the operator has turned on crash reports, they go to Sentry with your account id, and without your name or e-mail address.",
      ],
      [
        'Deleting your account',
        `Your profile and content disappear at once, and are erased with their photos and videos after ${ERASE_AFTER_DAYS} days. The text of messages you sent stays in the other student's chat, from "Deleted user". Reports and moderators' decisions stay on record, a copy of anything reported is kept until the report is dealt with, and the operator's backups keep a copy until they are replaced.`,
      ],
    ],
  },
};

export const LEGAL_PAGE_NAMES = Object.keys(LEGAL_PAGES) as LegalPageName[];
