import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StorageTrouble } from '../features/storage/storageSlice';

export const KEY_PREFIX = 'stock-voice-alert:';
const ASIDE = ':unreadable:';

/**
 * Stands between redux-persist and the disk. Left to itself, redux-persist writes the initial state
 * over whatever it failed to read, and forgets a write that failed.
 */
export class Vault {
  private readonly waiting = new Map<string, string>();
  private writing: Promise<void> = Promise.resolve();
  private trouble?: StorageTrouble;

  constructor(
    private readonly report: (trouble: StorageTrouble | undefined) => void,
    private readonly mayWrite: () => boolean,
  ) {}

  /** `parse` says whether it could read everything. If not, the text is copied aside first. */
  async read<T>(key: string, parse: (text: string) => { value: T; whole: boolean }) {
    try {
      const text = await AsyncStorage.getItem(key);
      if (text === null) return undefined;
      const { value, whole } = parse(text);
      if (!whole) await this.keepAside(key, text);
      return value;
    } catch {
      this.setTrouble('unreachable');
      return undefined;
    }
  }

  /** Keys that change together go to the disk together. */
  write(key: string, text: string): Promise<void> {
    this.waiting.set(key, text);
    return this.drain();
  }

  /** Resolves once all that waits is on the disk, or has been reported as not. */
  drain(): Promise<void> {
    return (this.writing = this.writing.then(() => this.writeWaiting()));
  }

  /** The user has been told, so writing may go on. */
  unblock(): Promise<void> {
    if (this.trouble === 'unreadable') this.setTrouble(undefined);
    return this.drain();
  }

  /** Forgets the failed read and all that was to be written since, before reading again. */
  startOver(): void {
    this.waiting.clear();
    this.setTrouble(undefined);
  }

  async discardCopies(): Promise<void> {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(
      keys.filter((k) => k.startsWith(KEY_PREFIX) && k.includes(ASIDE)),
    );
    this.setTrouble(undefined);
  }

  private async keepAside(key: string, text: string) {
    const copies = (await AsyncStorage.getAllKeys()).filter((each) => each.startsWith(key + ASIDE));
    const kept = (await AsyncStorage.multiGet(copies)).some(([, copy]) => copy === text);
    if (!kept) await AsyncStorage.setItem(key + ASIDE + new Date().toISOString(), text);
    if (this.trouble !== 'unreachable') this.setTrouble('unreadable');
  }

  private async writeWaiting() {
    const blocked = this.trouble === 'unreadable' || this.trouble === 'unreachable';
    if (blocked || this.waiting.size === 0 || !this.mayWrite()) return;
    const rows = [...this.waiting];
    try {
      await AsyncStorage.multiSet(rows);
      for (const [key, text] of rows) if (this.waiting.get(key) === text) this.waiting.delete(key);
      this.setTrouble(undefined);
    } catch {
      this.setTrouble('unsaved');
    }
  }

  private setTrouble(trouble: StorageTrouble | undefined) {
    if (trouble !== this.trouble) this.report((this.trouble = trouble));
  }
}
