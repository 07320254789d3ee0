/** Decoders that can hang, crash or swell run in a process of their own, which can always be killed. */
import { fork } from 'node:child_process';
import { workerFile } from '../paths.ts';

type Outcome<Result> = { result: Result } | { problem: string; code?: string };

export class OutOfTime extends Error {}

interface ChildLimits {
  seconds: number;
  signal?: AbortSignal;
}

/** Runs `<name>.worker.ts` on one task, and settles once its process has gone. */
export function runChild<Result>(name: string, task: object, { seconds, signal }: ChildLimits): Promise<Result> {
  return new Promise((resolve, reject) => {
    const child = fork(workerFile(name), [JSON.stringify(task)], {
      execArgv: ['--max-old-space-size=512'],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
      timeout: seconds * 1000,
      killSignal: 'SIGKILL',
      signal,
    });
    let outcome: Outcome<Result> | undefined;
    child.once('error', reject);
    child.once('message', (message: Outcome<Result>) => {
      outcome = message;
      child.kill('SIGKILL');
    });
    child.once('exit', (code, killedBy) => {
      if (outcome && 'result' in outcome) resolve(outcome.result);
      else if (outcome) reject(Object.assign(new Error(outcome.problem), { code: outcome.code }));
      else if (child.killed) reject(new OutOfTime(`${name} took over ${seconds} s`));
      else reject(new Error(`${name} stopped with ${killedBy ?? code}`));
    });
  });
}

/** The worker's side of `runChild`. */
export function serveTask<Task, Result>(work: (task: Task) => Promise<Result>): void {
  const answer = (outcome: Outcome<Result>): unknown => process.send!(outcome);
  // These reach the whole process group. The server decides when its work ends.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
  // The server has died, and nobody waits for the result.
  process.once('disconnect', () => process.kill(process.pid, 'SIGKILL'));
  work(JSON.parse(process.argv[2]!) as Task).then(
    (result) => answer({ result }),
    (error: NodeJS.ErrnoException) => answer({ problem: error.message, code: error.code }),
  );
}
