import { isAfter, type Sequence, type Since } from './sequence';
import { Topic, type Unsubscribe } from './topic';
import { type Hold, WaitingRoom } from './waitingRoom';

export type Entry<T> = T & { seq: number };

export interface JournalAsk<T> {
  since?: Since;
  filter?: (item: T) => boolean;
  /** Of more matches than this, the newest are given. */
  limit?: number;
}

export interface JournalOptions<T> {
  sequence: Sequence;
  /** How many items of each group are kept. */
  capacity: number;
  /** Keeps a flood in one group from pushing out the items of a quiet one. */
  groupOf: (item: T) => string;
  onError: (error: unknown) => void;
}

/** The latest items in the order of their arrival, with requests that wait for the next. */
export class Journal<T extends { id: string; time: string }> {
  private readonly groups = new Map<string, Entry<T>[]>();
  private readonly ids = new Set<string>();
  private readonly room = new WaitingRoom<Entry<T>[]>();
  private readonly arrivals: Topic<Entry<T>[]>;

  constructor(private readonly options: JournalOptions<T>) {
    this.arrivals = new Topic(options.onError);
  }

  /** Returns what was added: an item whose `id` is already here is left out. */
  add(items: Iterable<T>): Entry<T>[] {
    const added = this.keep(items, (item) => ({ ...item, seq: this.options.sequence.next() }));
    if (added.length === 0) return added;
    this.room.announce(added);
    this.arrivals.publish(added);
    return added;
  }

  /** Puts back, oldest first and before any `add`, entries from before a restart. Nobody is told. */
  restore(entries: readonly Entry<T>[]): void {
    const { sequence } = this.options;
    for (const { seq } of this.keep(entries, (entry) => entry)) {
      sequence.last = Math.max(sequence.last, seq);
    }
  }

  private keep<Item extends T>(items: Iterable<Item>, stamp: (item: Item) => Entry<T>): Entry<T>[] {
    const { capacity, groupOf } = this.options;
    const added: Entry<T>[] = [];
    for (const item of items) {
      if (this.ids.has(item.id)) continue;
      const entry = stamp(item);
      const group = this.groups.get(groupOf(item)) ?? [];
      this.groups.set(groupOf(item), group);
      this.ids.add(item.id);
      group.push(entry);
      added.push(entry);
    }
    for (const group of this.groups.values()) {
      for (const { id } of group.splice(0, group.length - capacity)) this.ids.delete(id);
    }
    return added;
  }

  has(id: string): boolean {
    return this.ids.has(id);
  }

  /** Oldest first. */
  read({ since, filter, limit = Infinity }: JournalAsk<T> = {}): Entry<T>[] {
    const seen = since && 'seq' in since ? since.seq : -1;
    return [...this.groups.values()]
      .flatMap((group) => group.slice(group.findLastIndex(({ seq }) => seq <= seen) + 1))
      .filter((entry) => (filter?.(entry) ?? true) && isAfter(entry, since))
      .sort((a, b) => a.seq - b.seq)
      .slice(-limit);
  }

  /** Like `read`, but an empty answer is held back until there is a match or the wait is over. */
  async poll(ask: JournalAsk<T> & Hold): Promise<Entry<T>[]> {
    const found = this.read(ask);
    if (found.length > 0) return found;
    const matches = (entry: Entry<T>) => (ask.filter?.(entry) ?? true) && isAfter(entry, ask.since);
    await this.room.hold((added) => added.some(matches), ask);
    return this.read(ask);
  }

  onAdded(subscriber: (added: Entry<T>[]) => void): Unsubscribe {
    return this.arrivals.subscribe(subscriber);
  }

  /** Answers the held requests, and holds no more. */
  close(): void {
    this.room.close();
  }
}
