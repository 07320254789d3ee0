import { z } from 'zod';
import { campusId, line, mediaPath, paragraphs, timestamp } from './common.ts';
import { USER_STATUSES } from './enums.ts';
import { MAX_UNITS_PER_CHARACTER, SIGN_IN_CODE, SPARE_CODE_DIGITS, STUDY_YEARS, TEXT_LIMITS } from './limits.ts';
import type { RouteTable } from './route.ts';
import { cleanHandle, countCharacters } from './text.ts';

/** The signed-in account. Its profile fields are null until Profile setup is done. */
export const me = z.object({
  id: z.string(),
  email: z.string(),
  role: z.enum(['student', 'moderator']),
  status: z.enum(USER_STATUSES),
  hasPassword: z.boolean(),
  hasProfile: z.boolean(),
  verified: z.boolean(),
  /** The confirmed student address. It earns the mark while the campus is of its institution. */
  studentEmail: z.string().nullable(),
  handle: z.string().nullable(),
  displayName: z.string().nullable(),
  campusId: z.string().nullable(),
  studyField: z.string().nullable(),
  year: z.number().nullable(),
  bio: z.string().nullable(),
  avatarUrl: z.string().nullable(),
  createdAt: timestamp,
});
export type Me = z.infer<typeof me>;

const MAX_EMAIL_LENGTH = 254;
const noEmail = 'Enter your e-mail address';
const badEmail = 'Enter an e-mail address like name@example.com';
export const email = z
  .string(noEmail)
  .trim()
  .toLowerCase()
  .min(1, noEmail)
  .max(MAX_EMAIL_LENGTH, badEmail)
  .pipe(z.email(badEmail));

const badCode = `Enter the ${SIGN_IN_CODE.digits} digits from the e-mail`;
export const code = z
  .string(badCode)
  .overwrite((typed) => typed.replace(/[\s\p{Cf}-]/gu, ''))
  .regex(new RegExp(`^(\\d{${SIGN_IN_CODE.digits}}|\\d{${SPARE_CODE_DIGITS}})$`), badCode);

const passwordLength = `Use ${TEXT_LIMITS.password.min} to ${TEXT_LIMITS.password.max} characters`;
const typedPassword = z
  .string('Enter your password')
  .max(TEXT_LIMITS.password.max * MAX_UNITS_PER_CHARACTER, { error: passwordLength, abort: true });
export const existingPassword = typedPassword.min(1, 'Enter your password');
export const newPassword = typedPassword.refine((password) => {
  const length = countCharacters(password);
  return length >= TEXT_LIMITS.password.min && length <= TEXT_LIMITS.password.max;
}, passwordLength);

const handleLength = `A handle has ${TEXT_LIMITS.handle.min} to ${TEXT_LIMITS.handle.max} characters`;
export const handle = z
  .string('Choose a handle')
  .overwrite(cleanHandle)
  .regex(/^[a-z0-9_]*$/, 'Use only the letters a to z, digits and _')
  .min(TEXT_LIMITS.handle.min, handleLength)
  .max(TEXT_LIMITS.handle.max, handleLength);
export const HANDLE_TAKEN = 'This handle is taken. Try another';

/** A line that draws something: not only marks, joiners or blank fillers. */
function readableLine(label: string, length: { min: number; max: number }): z.ZodString {
  return line(label, length).refine(
    (text) => /[\p{L}\p{N}\p{S}]/u.test(text.replace(/[\u115f\u1160\u2800\u3164\uffa0]/g, '')),
    `${label} needs some letters`,
  );
}

const badYear = `Choose a year from ${STUDY_YEARS.min} to ${STUDY_YEARS.max}`;
export const profileInput = z.object({
  displayName: readableLine('Display name', TEXT_LIMITS.displayName),
  handle,
  campusId,
  studyField: readableLine('Study field', TEXT_LIMITS.studyField),
  year: z.number(badYear).int(badYear).min(STUDY_YEARS.min, badYear).max(STUDY_YEARS.max, badYear),
  bio: paragraphs('Bio', TEXT_LIMITS.bio).nullish(),
  avatarPath: mediaPath.nullish(),
});
export type ProfileInput = z.output<typeof profileInput>;

export const signInInput = z.object({ email, password: existingPassword });
export const codeSignInInput = z.object({ email, code, password: newPassword.optional() });

/** Replacing a password takes the current one, or a code sent to the account's address. */
export const passwordInput = z.object({
  password: newPassword,
  currentPassword: existingPassword.optional(),
  code: code.optional(),
});

/** `outbox`: the server has no mail service, so the code is in its outbox folder and terminal. */
const codeSent = z.object({ delivery: z.enum(['email', 'outbox']) });
export type CodeSent = z.infer<typeof codeSent>;

/** `token` is left out when the session was asked for as a cookie. */
const signedIn = z.object({ token: z.string().optional(), user: me });
export type SignedIn = z.infer<typeof signedIn>;

export const accountRoutes = {
  'POST /auth/code/request': {
    summary: 'Mail a one-time code to any address',
    access: 'public',
    body: z.object({ email }),
    response: codeSent,
  },
  'POST /auth/code/verify': {
    summary: 'Sign in with a code. Creates the account if it is new, and sets the password if one is given',
    access: 'public',
    body: codeSignInInput,
    response: signedIn,
  },
  'POST /auth/sign-in': { summary: 'Sign in with a password', access: 'public', body: signInInput, response: signedIn },
  'POST /auth/sign-out': { summary: 'End this session', access: 'account' },
  'GET /me': { summary: 'The signed-in account', access: 'account', response: me },
  'DELETE /me': { summary: 'Delete the account: hidden at once, erased by a job', access: 'account' },
  'PUT /me/profile': {
    summary: 'Set up or edit the profile. An optional field left out is kept, and null clears it',
    access: 'account',
    body: profileInput,
    response: me,
  },
  'GET /handles/:handle': {
    summary: 'Whether this account could take a handle',
    access: 'account',
    params: z.object({ handle }),
    response: z.object({ available: z.boolean() }),
  },
  'PUT /me/password': {
    summary: 'Set or change the password, which ends other sessions',
    access: 'account',
    body: passwordInput,
    response: me,
  },
  'POST /me/student-email/request': {
    summary: "Mail a code to an address at an institution's student domain",
    access: 'student',
    body: z.object({ email }),
    response: codeSent,
  },
  'POST /me/student-email/verify': {
    summary: 'Confirm a student address, for the "Verified student" mark',
    access: 'student',
    body: z.object({ email, code }),
    response: me,
  },
  'GET /operator': {
    summary: 'How to reach whoever runs this server',
    access: 'public',
    response: z.object({ contact: z.string().nullable() }),
  },
} as const satisfies RouteTable;
