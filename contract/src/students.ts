import type { RouteTable } from './route.ts';

export const studentRoutes = {} as const satisfies RouteTable;
