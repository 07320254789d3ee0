import { rmSync } from 'node:fs';
import os from 'node:os';

const SIGNALS = ['SIGINT', 'SIGTERM'] as const;

/** Removes the paths once `work` ends, and also when the command is interrupted: they hold students' data. */
export async function cleaningUp<Result>(paths: string[], work: () => Promise<Result>): Promise<Result> {
  function remove(): void {
    for (const target of paths) rmSync(target, { recursive: true, force: true, maxRetries: 3 });
  }
  function interrupt(signal: NodeJS.Signals): void {
    remove();
    process.exit(128 + os.constants.signals[signal]);
  }
  for (const signal of SIGNALS) process.on(signal, interrupt);
  try {
    return await work();
  } finally {
    for (const signal of SIGNALS) process.off(signal, interrupt);
    remove();
  }
}
