import type { RouteTable } from './route.ts';

export const safetyRoutes = {} as const satisfies RouteTable;
