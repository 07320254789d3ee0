import { z } from 'zod';
import { clientId, id, idParams, mediaRef, pageOf, pageQuery, paragraphs, person, timestamp } from './common.ts';
import { REPORT_ACTIONS, REPORT_REASONS, REPORT_STATUSES, REPORT_TARGETS } from './enums.ts';
import { TEXT_LIMITS } from './limits.ts';
import type { RouteTable } from './route.ts';

const newReport = z.object({
  targetType: z.enum(REPORT_TARGETS, 'Choose what to report'),
  targetId: id,
  reason: z.enum(REPORT_REASONS, 'Choose a reason'),
  note: paragraphs('The note', TEXT_LIMITS.reportNote).nullish(),
  clientId,
});
export type NewReport = z.output<typeof newReport>;

const report = z.object({
  id: z.string(),
  reporterId: z.string(),
  targetType: z.enum(REPORT_TARGETS),
  targetId: z.string(),
  reason: z.enum(REPORT_REASONS),
  note: z.string().nullable(),
  status: z.enum(REPORT_STATUSES),
  createdAt: timestamp,
});
export type Report = z.infer<typeof report>;

/** What was reported, as it stood at the time. */
const evidence = z.object({ text: z.string(), media: z.array(mediaRef) });
export type Evidence = z.infer<typeof evidence>;

/** The first open report on a target, with the newest of all those on it. */
const reportCase = report.extend({
  preview: evidence,
  author: person.nullable(),
  reportCount: z.number(),
  reports: z.array(report.extend({ reporter: person.nullable(), preview: evidence })),
});
export type ReportCase = z.infer<typeof reportCase>;

const decision = z.object({
  id: z.string(),
  action: z.enum(REPORT_ACTIONS),
  targetType: z.enum(REPORT_TARGETS),
  targetId: z.string(),
  text: z.string(),
  author: person.nullable(),
  moderator: person.nullable(),
  createdAt: timestamp,
  undoneAt: timestamp.nullable(),
  undoneBy: person.nullable(),
});
export type Decision = z.infer<typeof decision>;

const blockParams = z.object({ userId: id });

export const safetyRoutes = {
  'GET /me/blocks': {
    summary: 'Students whom you blocked, newest first',
    access: 'student',
    query: pageQuery,
    response: pageOf(person),
  },
  'PUT /me/blocks/:userId': { summary: 'Block a student, both ways', access: 'student', params: blockParams },
  'DELETE /me/blocks/:userId': { summary: 'Lift your block', access: 'student', params: blockParams },
  'POST /reports': {
    summary: 'Report something. While your report on it is open, you get that one back',
    access: 'student',
    rate: 'report',
    body: newReport,
    response: report,
    status: 201,
  },
  'GET /reports': {
    summary: 'Open reports, gathered by target',
    access: 'moderator',
    query: pageQuery,
    response: pageOf(reportCase),
  },
  'POST /reports/:id/resolve': {
    summary: 'Close every open report on this target',
    access: 'moderator',
    params: idParams,
    body: z.object({ action: z.enum(REPORT_ACTIONS, 'Choose dismiss, hide or suspend') }),
    response: report,
  },
  'GET /decisions': {
    summary: 'What moderators did, newest first',
    access: 'moderator',
    query: pageQuery,
    response: pageOf(decision),
  },
  'POST /decisions/:id/undo': { summary: 'Undo a hide or a suspension', access: 'moderator', params: idParams },
} as const satisfies RouteTable;
