import type { RouteTable } from './route.ts';

export const profileRoutes = {} as const satisfies RouteTable;
