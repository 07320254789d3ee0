import type { RouteTable } from './route.ts';

export const savedRoutes = {} as const satisfies RouteTable;
