import type { Person } from '@student-social/contract/common';
import type { ReportTarget } from '@student-social/contract/enums';
import type { RouteInput } from '@student-social/contract/routes';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { messageOf } from '@/lib/api-error';
import type { Json } from '@/lib/replace-deep';
import { dropCached } from '@/services/cache';
import { callApi } from '@/services/http';
import { queryClient } from '@/services/query-client';
import { askToConfirm, showToast, type MenuAction } from '@/stores/overlays';
import { useReportTargetStore } from '@/stores/report-target';

type Named = Pick<Person, 'id' | 'displayName'>;

function isContentOf(userId: string, record: Json): boolean {
  return [record.authorId, record.sellerId, record.organiserId].includes(userId);
}

async function setBlocked({ id, displayName }: Named, blocked: boolean): Promise<void> {
  try {
    await callApi(blocked ? 'PUT /me/blocks/:userId' : 'DELETE /me/blocks/:userId', { params: { userId: id } });
  } catch (error) {
    return showToast(messageOf(error));
  }
  if (blocked) dropCached((record) => isContentOf(id, record));
  dropCached((record) => record.id === id, blocked ? 'GET /users' : 'GET /me/blocks');
  showToast(`${displayName} is ${blocked ? 'blocked' : 'unblocked'}`);
  // A block touches every kind of list and count.
  await queryClient.invalidateQueries();
}

export function blockAction(student: Named): MenuAction {
  async function run(): Promise<void> {
    const confirmed = await askToConfirm({
      title: `Block ${student.displayName}?`,
      message:
        "You won't see each other's posts, stories, events or listings, and neither of you can message the other. You can undo this in Settings.",
      confirmLabel: 'Block',
      danger: true,
    });
    if (confirmed) await setBlocked(student, true);
  }
  return { label: 'Block', icon: 'ban-outline', danger: true, run: () => void run() };
}

export function unblockAction(student: Named): MenuAction {
  return { label: 'Unblock', icon: 'ban-outline', run: () => void setBlocked(student, false) };
}

export function reportAction(targetType: ReportTarget, targetId: string): MenuAction {
  return {
    label: 'Report',
    icon: 'flag-outline',
    run: () => useReportTargetStore.setState({ target: { targetType, targetId } }),
  };
}

export function useSendReport(): UseMutationResult<unknown, Error, RouteInput<'POST /reports'>['body']> {
  return useMutation({ mutationFn: (body) => callApi('POST /reports', { body }) });
}
