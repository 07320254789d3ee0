import type { RouteTable } from './route.ts';

export const mediaRoutes = {} as const satisfies RouteTable;
