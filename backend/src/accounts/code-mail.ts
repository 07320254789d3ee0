import { SIGN_IN_CODE } from '@student-social/contract/limits';
import type { Mail } from '../mail/send-mail.ts';

interface MailedCodes {
  code: string;
  spare?: string;
}

/** "1234 5678 9012 3456". */
export const inGroups = (digits: string): string => digits.replace(/\d{4}(?!$)/g, '$& ');

/** Plain ASCII in short lines goes out unencoded, so the code can be read in the raw file too. */
export function codeMail(to: string, use: string, { code, spare }: MailedCodes): Mail {
  const paragraphs = [
    `Your code is ${code}`,
    `Type it into Student Social to ${use}.\nIt works once, for ${SIGN_IN_CODE.lifetimeMinutes} minutes.`,
    spare &&
      `There have been many tries for this address. If that code is refused,\ntype this spare code instead. It works for an hour: ${inGroups(spare)}`,
    'Never share it: nobody from Student Social will ask for it.\nIf you did not ask for a code, you can ignore this e-mail.\n',
  ];
  return { to, subject: 'Your Student Social code', text: paragraphs.filter(Boolean).join('\n\n') };
}
