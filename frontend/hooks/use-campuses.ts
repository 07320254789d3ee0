import type { Campus } from '@student-social/contract/campuses';
import { useApi } from './use-api';

const NONE: Campus[] = [];

export function useCampuses(): Campus[] {
  return useApi('GET /campuses', undefined, { staleTime: Infinity }).data?.items ?? NONE;
}

export function useCampus(id: string | undefined): Campus | undefined {
  return useCampuses().find((campus) => campus.id === id);
}
