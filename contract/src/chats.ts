import type { RouteTable } from './route.ts';

export const chatRoutes = {} as const satisfies RouteTable;
