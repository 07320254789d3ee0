// PENDING
import type { Person } from '@student-social/contract/common';
import type { ReportTarget } from '@student-social/contract/enums';
import type { MenuAction } from '@/stores/overlays';
type Named = Pick<Person, 'id' | 'displayName'>;
/** Entries for `showMenu`. Each runs its whole flow, and updates every screen. */
export function reportAction(_targetType: ReportTarget, _targetId: string): MenuAction {
  return { label: 'Report', icon: 'flag-outline', run() {} };
}
export function blockAction(_student: Named): MenuAction {
  return { label: 'Block', icon: 'ban-outline', run() {} };
}
export function unblockAction(_student: Named): MenuAction {
  return { label: 'Unblock', icon: 'ban-outline', run() {} };
}
