import { HOUR } from '@stock-voice-alert/core/calendar';
import { setTimeout as delay } from 'node:timers/promises';
import { forgetOldFindings } from '../accounts/findings';
import type { ServerContext } from '../context';
import type { Connection } from '../storage/connection';
import type { Database } from '../storage/storage';
import { Judging } from './judging';
import { sendDuePushes, type Dispatch } from './outbox';

const STANDBY_MS = 1000;
const OUTBOX_POLL_MS = 250;

export interface Duty extends Dispatch {
  connection: Connection;
  context: ServerContext;
  graceSeconds: number;
  /** Told why alerts are not being judged, and told `undefined` once they are. */
  onTrouble(error: unknown): void;
}

const rest = (ms: number, signal: AbortSignal) => delay(ms, null, { signal }).catch(() => null);

async function keepSending(db: Database, duty: Duty, signal: AbortSignal) {
  let nextSweep = 0;
  while (!signal.aborted) {
    if (!(await sendDuePushes(db, duty))) await rest(OUTBOX_POLL_MS, signal);
    if (Date.now() < nextSweep) continue;
    nextSweep = Date.now() + HOUR;
    await forgetOldFindings(db);
  }
}

async function takeTurn(duty: Duty, stop: AbortSignal) {
  const storage = await duty.connection.storage();
  const judging = new Judging(duty.context, duty.graceSeconds);
  const lease = await storage.takeLease((userId) => judging.alertsChanged(userId));
  duty.onTrouble(undefined);
  if (!lease) return;
  const signal = AbortSignal.any([lease.signal, stop]);
  const jobs = [judging.run(storage.db, signal), keepSending(storage.db, duty, signal)];
  try {
    await Promise.all(jobs);
  } finally {
    await lease.release();
    await Promise.allSettled(jobs);
  }
}

/** Judges and pushes whenever no other server does, until `stop`. Never rejects. */
export async function standDuty(duty: Duty, stop: AbortSignal): Promise<void> {
  while (!stop.aborted) {
    if (duty.connection.mayHoldAccounts) await takeTurn(duty, stop).catch(duty.onTrouble);
    await rest(STANDBY_MS, stop);
  }
}
