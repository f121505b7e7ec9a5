import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';

/** Starts a Node program that is stopped along with this script, so that no server is left behind. */
export function startNode(args: string[], options: SpawnOptions): ChildProcess {
  const child = spawn(process.execPath, args, options);
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    const stopBoth = (): void => {
      child.kill(signal);
      process.kill(process.pid, signal);
    };
    process.once(signal, stopBoth);
  }
  return child;
}
