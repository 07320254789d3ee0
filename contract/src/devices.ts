import { z } from 'zod';
import type { RouteTable } from './route.ts';

const tokenMessage = 'A device token is 1 to 500 plain characters with no spaces';

const device = z.object({
  token: z.string(tokenMessage).regex(/^[\x21-\x7e]{1,500}$/, tokenMessage),
  platform: z.enum(['android', 'ios', 'web'], 'The platform is android, ios or web'),
});
export type Device = z.infer<typeof device>;

export const deviceRoutes = {
  'POST /me/devices': {
    summary: "Register this device's push token. It belongs to the account until this session ends",
    access: 'account',
    body: device,
    response: device.extend({ userId: z.string() }),
    status: 201,
  },
  'DELETE /me/devices': { summary: "Forget this session's push token", access: 'account' },
} as const satisfies RouteTable;
