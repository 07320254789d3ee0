import type { Campus } from '@student-social/contract/campuses';

/** Campus names repeat, so each shows with its institution: "UNAM · Main Campus". */
export function campusName({ name, institution, institutionShort }: Campus): string {
  return name === institution ? name : `${institutionShort} · ${name}`;
}
