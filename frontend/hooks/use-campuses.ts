import type { Campus } from '@student-social/contract/campuses';
import type { Page } from '@student-social/contract/common';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApi } from './use-api';

const NONE: Campus[] = [];

export function useCampusesQuery(): UseQueryResult<Page<Campus>> {
  return useApi('GET /campuses', undefined, { staleTime: Infinity });
}

export function useCampuses(): Campus[] {
  return useCampusesQuery().data?.items ?? NONE;
}

export function useCampus(id: string | undefined): Campus | undefined {
  return useCampuses().find((campus) => campus.id === id);
}

/** Posts of the last seven days by campus id, once they are known. */
export function usePostsThisWeek(wanted = true): Record<string, number> | undefined {
  const { data } = useApi('GET /campuses/activity', undefined, { enabled: wanted });
  return wanted ? data?.postsThisWeek : undefined;
}
