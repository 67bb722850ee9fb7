import { mkdirSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { ROOT } from './shell.js';

const LOCK = join(ROOT, '.setting-up');
const ABANDONED_AFTER = 10 * 60_000;

const release = () => rmSync(LOCK, { recursive: true, force: true });

function takeLock() {
  const held = statSync(LOCK, { throwIfNoEntry: false });
  if (held && Date.now() - held.mtimeMs > ABANDONED_AFTER) release();
  // With `recursive`, only the process that really made the folder is given its path.
  return mkdirSync(LOCK, { recursive: true }) !== undefined;
}

/** Does a set-up step unless it is done. Commands that were started together take turns. */
export async function unlessDone(isDone, step) {
  if (isDone()) return;
  for (let waits = 0; !takeLock(); waits++) {
    if (waits === 20)
      console.error(`Waiting for another set-up. If none is running, delete ${LOCK}.`);
    await sleep(250);
  }
  // A listener keeps Ctrl-C from ending this process before the lock is released.
  process.once('exit', release).once('SIGINT', release);
  if (!isDone()) await step();
  process.off('exit', release).off('SIGINT', release);
  release();
}
