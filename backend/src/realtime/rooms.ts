import type { ClientEvents, ServerEvents } from '@student-social/contract/socket';
import type { Server, Socket } from 'socket.io';
import type { Viewer } from '../sessions.ts';

type Parameters = [ClientEvents, ServerEvents, Record<string, never>, { viewer: Viewer }];
export type SocketServer = Server<Parameters[0], Parameters[1], Parameters[2], Parameters[3]>;
export type StudentSocket = Socket<Parameters[0], Parameters[1], Parameters[2], Parameters[3]>;

export const MODERATORS_ROOM = 'moderators';
export const userRoom = (userId: string): string => `user:${userId}`;
export const sessionRoom = (sessionId: string): string => `session:${sessionId}`;
export const postRoom = (postId: string): string => `post:${postId}`;
