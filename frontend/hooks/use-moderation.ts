import type { Decision, ReportCase } from '@student-social/contract/safety';
import { messageOf } from '@/lib/api-error';
import { dropCached } from '@/services/cache';
import { callApi } from '@/services/http';
import { queryClient } from '@/services/query-client';
import { askToConfirm, showToast } from '@/stores/overlays';

const DONE = { dismiss: 'Report dismissed', hide: 'Content hidden', suspend: 'Student suspended' } as const;

/** Also after a refusal, which mostly means that another moderator got there first. */
async function thenRefetch(work: Promise<unknown>, done: string): Promise<void> {
  showToast(await work.then(() => done, messageOf));
  await queryClient.invalidateQueries();
}

export async function resolveCase({ id, author }: ReportCase, action: Decision['action']): Promise<void> {
  const question = {
    title: `Suspend ${author?.displayName ?? 'this student'}?`,
    message: "They are signed out at once, can't sign in, and their content is hidden. You can undo this from History.",
    confirmLabel: 'Suspend',
    danger: true,
  };
  if (action === 'suspend' && !(await askToConfirm(question))) return;
  const resolved = callApi('POST /reports/:id/resolve', { params: { id }, body: { action } });
  await thenRefetch(
    resolved.then(() => dropCached((record) => record.id === id, 'GET /reports')),
    DONE[action],
  );
}

export function undoDecision({ id, action }: Decision): Promise<void> {
  return thenRefetch(
    callApi('POST /decisions/:id/undo', { params: { id } }),
    action === 'hide' ? 'Content restored' : 'Suspension lifted',
  );
}
