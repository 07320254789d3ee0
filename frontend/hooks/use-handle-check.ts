import { handle, HANDLE_TAKEN } from '@student-social/contract/accounts';
import { TEXT_LIMITS } from '@student-social/contract/limits';
import { useApi } from './use-api';
import { useDebounced } from './use-debounced';

/** What to say under the handle field while it is typed. Saving checks again, so no answer is no obstacle. */
export function useHandleCheck(typed: string, current: string | null): { error?: string; hint: string } {
  const settled = useDebounced(typed);
  const { data: wanted, error } = handle.safeParse(settled);
  const enabled = wanted !== undefined && wanted !== current;
  const check = useApi('GET /handles/:handle', { params: { handle: wanted ?? '' } }, { enabled, gcTime: 0 });

  const hint = `${TEXT_LIMITS.handle.min} to ${TEXT_LIMITS.handle.max} letters, digits or _`;
  if (settled !== typed || typed.length < TEXT_LIMITS.handle.min) return { hint };
  if (!check.data) return { hint, error: error?.issues[0]?.message };
  return check.data.available ? { hint: `@${wanted} is available` } : { hint, error: HANDLE_TAKEN };
}
