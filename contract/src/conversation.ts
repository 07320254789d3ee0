import type { RouteTable } from './route.ts';

export const conversationRoutes = {} as const satisfies RouteTable;
