import type { Feature } from '../feature.ts';
import { block, listBlocked, unblock } from './blocks.ts';
import { listCases } from './cases.ts';
import { listDecisions, resolveReport, undoDecision } from './decisions.ts';
import { forgetEvidence } from './forget-evidence.ts';
import { fileReport } from './reports.ts';

export const safetyFeature: Feature = {
  routes(route, ctx) {
    route('GET /me/blocks', ({ viewer, query }) => listBlocked(ctx, viewer.id, query));
    route('PUT /me/blocks/:userId', ({ viewer, params }) => block(ctx, viewer.id, params.userId));
    route('DELETE /me/blocks/:userId', ({ viewer, params }) => unblock(ctx, viewer.id, params.userId));

    route('POST /reports', ({ viewer, body }) => fileReport(ctx, viewer.id, body));
    route('GET /reports', ({ query }) => listCases(ctx, query));
    route('POST /reports/:id/resolve', ({ viewer, params, body }) =>
      resolveReport(ctx, viewer.id, params.id, body.action),
    );
    route('GET /decisions', ({ query }) => listDecisions(ctx, query));
    route('POST /decisions/:id/undo', ({ viewer, params }) => undoDecision(ctx, viewer.id, params.id));
  },
  jobs: [forgetEvidence],
};
