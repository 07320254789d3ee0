import type { ReactElement } from 'react';
import { ScrollBody } from '@/components/shell/screen';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { EmptyState, Loaded } from '@/components/ui/states';
import { SectionTitle } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { useMe } from '@/hooks/use-me';
import { layout } from '@/styles/primitives';
import { StudentRow } from './student-row';

/** Whom to meet at other campuses, before anything is typed. */
export function SuggestedStudents(): ReactElement {
  const { studyField } = useMe();
  const suggestions = useApi('GET /me/suggested-students', undefined, { staleTime: 0 });
  return (
    <ScrollBody contentContainerStyle={layout.stack}>
      <Loaded query={suggestions} skeleton={<RowsSkeleton />}>
        {({ reason, items }) => (
          <>
            {items.length === 0 ? (
              <EmptyState
                icon="people-outline"
                title="Meet students on any campus"
                message="Search by name, handle or study field, or choose a campus."
              />
            ) : (
              <SectionTitle>
                {reason === 'same_field' ? `${studyField} at other campuses` : 'Posted lately from other campuses'}
              </SectionTitle>
            )}
            {items.map((student) => (
              <StudentRow key={student.id} student={student} />
            ))}
          </>
        )}
      </Loaded>
    </ScrollBody>
  );
}
