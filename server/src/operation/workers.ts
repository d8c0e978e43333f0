import cluster, { type Worker } from 'node:cluster';

export const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

const RESTART_DELAY_MS = 1000;

/** Runs this same command in several processes that share the port, and replaces any that dies. */
export function superviseWorkers(count: number): void {
  let isStopping = false;
  let hasServed = false;

  const start = (): void => void (isStopping || cluster.fork());
  function stop(): void {
    isStopping = true;
    for (const worker of Object.values(cluster.workers!) as Worker[]) worker.process.kill('SIGTERM');
  }

  cluster.once('listening', () => {
    hasServed = true;
    for (let started = 1; started < count; started++) start();
  });
  cluster.on('exit', () => {
    if (isStopping) return;
    if (hasServed) setTimeout(start, RESTART_DELAY_MS);
    else process.exitCode = 1;
  });
  for (const signal of STOP_SIGNALS) process.on(signal, stop);

  // The first goes alone, so that a fault such as a taken port is reported once.
  start();
}
