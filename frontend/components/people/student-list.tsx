import type { Place } from '@student-social/contract/common';
import type { ReactElement } from 'react';
import { PagedList } from '@/components/ui/paged-list';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { usePaged } from '@/hooks/use-paged';
import { StudentRow } from './student-row';

/** The students of a place, or those who match a search, as a paged list that fills its parent. */
export function StudentList({ query, empty }: { query: Place & { q?: string }; empty: ReactElement }): ReactElement {
  const list = usePaged('GET /users', { query });
  return (
    <PagedList
      list={list}
      skeleton={<RowsSkeleton />}
      renderItem={({ item }) => <StudentRow student={item} />}
      empty={empty}
    />
  );
}
