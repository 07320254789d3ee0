import { z } from 'zod';
import { pageOf, pageQuery, person, placeQuery, searchText } from './common.ts';
import type { RouteTable } from './route.ts';

const listedStudent = person.extend({ studyField: z.string(), year: z.number() });
export type ListedStudent = z.infer<typeof listedStudent>;

const studentQuery = pageQuery.extend({ ...placeQuery.shape, q: searchText });
export type StudentQuery = z.output<typeof studentQuery>;

const suggestions = pageOf(listedStudent).extend({ reason: z.enum(['same_field', 'posted_lately']) });
export type Suggestions = z.infer<typeof suggestions>;

export const studentRoutes = {
  'GET /users': {
    summary: 'Find students by name, handle or study field. An exact handle comes first, then the newest to join',
    access: 'student',
    query: studentQuery,
    response: pageOf(listedStudent),
  },
  'GET /me/suggested-students': {
    summary: 'Students in your field at other campuses, or else those who posted lately from elsewhere, in one page',
    access: 'student',
    response: suggestions,
  },
} as const satisfies RouteTable;
