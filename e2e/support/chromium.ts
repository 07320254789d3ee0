import { execFileSync } from 'node:child_process';
import type { LaunchOptions } from '@playwright/test';

/** The Chromium named by `CHROMIUM`, or else the one on the PATH. */
export const SYSTEM_CHROMIUM: LaunchOptions = {
  executablePath: process.env.CHROMIUM ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  args: ['--disable-gpu', '--disable-quic'],
};
