import type { Feature } from '../feature.ts';
import { searchStudents } from './search.ts';
import { suggestStudents } from './suggestions.ts';

export const studentsFeature: Feature = {
  routes(route, ctx) {
    route('GET /users', ({ viewer, query }) => searchStudents(ctx, viewer, query));
    route('GET /me/suggested-students', ({ viewer }) => suggestStudents(ctx, viewer));
  },
};
