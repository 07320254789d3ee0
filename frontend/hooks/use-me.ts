import type { Me } from '@student-social/contract/accounts';
import { useState } from 'react';
import { useSessionStore } from '@/stores/session';

type ProfileField = 'handle' | 'displayName' | 'campusId' | 'studyField' | 'year';
type Student = Omit<Me, ProfileField> & { [Field in ProfileField]: NonNullable<Me[Field]> };

/** The signed-in student. For screens that come after Profile setup. */
export function useMe(): Student {
  const me = useSessionStore((state) => state.me);
  // A screen may draw once more while it is being signed out of.
  const [first] = useState(me);
  return (me ?? first) as Student;
}
