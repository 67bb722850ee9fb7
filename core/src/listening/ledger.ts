import { MINUTE, SECOND } from '../calendar';
import type { AlertChange, LogEntry } from '../model';
import type { Host } from './host';
import type { Memory } from './memory';
import { Recents } from './recents';
import type { Outcome } from './turn';

// A disk that does not answer must not silence a stop-loss.
const LONGEST_SAVE = SECOND;

/** Collects what a tick changed, and hands it to storage in one piece. */
export class Ledger {
  readonly spoken: Recents;
  readonly stories: Recents;
  private log = new Map<string, LogEntry>();
  private alerts: AlertChange[] = [];
  private dirty = false;
  private awaited?: { until: number };

  constructor(
    private readonly host: Host,
    memory: Memory,
  ) {
    this.spoken = new Recents(5 * MINUTE, memory.spokenAt);
    this.stories = new Recents(30 * MINUTE, memory.storiesAt);
  }

  /** The memory changed. */
  touch(): void {
    this.dirty = true;
  }

  record(entry: LogEntry, outcome?: Outcome): void {
    const spoken = outcome === 'heard';
    this.log.set(entry.id, { ...entry, spoken, reason: spoken ? undefined : outcome });
    this.touch();
  }

  changeAlerts(changes: readonly AlertChange[]): void {
    this.alerts.push(...changes);
    this.touch();
  }

  /** A change to an alert is on its way to the disk. */
  isSaving(mono: number): boolean {
    return this.alerts.length > 0 || mono < (this.awaited?.until ?? -Infinity);
  }

  flush(mono: number, remember: () => Memory): void {
    if (!this.dirty) return;
    const saving = { memory: remember(), alerts: this.alerts, log: [...this.log.values()] };
    const awaited = { until: mono + LONGEST_SAVE };
    if (this.alerts.length > 0) this.awaited = awaited;
    this.dirty = false;
    this.alerts = [];
    this.log = new Map();
    this.host.save(saving, () => {
      if (this.awaited !== awaited) return;
      this.awaited = undefined;
      this.host.wake();
    });
  }
}
