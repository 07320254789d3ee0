import type { ReactElement } from 'react';
import { PagedList } from '@/components/ui/paged-list';
import { EmptyState } from '@/components/ui/states';
import { usePaged } from '@/hooks/use-paged';
import { StudentRow } from './student-row';

/** The students of a campus, as a paged list that fills its parent. */
export function CampusStudents({ campusId }: { campusId: string }): ReactElement {
  const list = usePaged('GET /users', { query: { campusId } });
  return (
    <PagedList
      list={list}
      skeleton="row"
      renderItem={({ item }) => <StudentRow student={item} />}
      empty={
        <EmptyState
          icon="people-outline"
          title="No students here yet"
          message="Know someone on this campus? Tell them to join."
        />
      }
    />
  );
}
