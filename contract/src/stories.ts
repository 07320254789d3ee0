import type { RouteTable } from './route.ts';

export const storyRoutes = {} as const satisfies RouteTable;
