import { SECOND } from '@stock-voice-alert/core/calendar';
import { DOCUMENT_KINDS } from '@stock-voice-alert/core/sync';
import { isAxiosError, isCancel, type AxiosResponse } from 'axios';
import { api, serverAddress, supplyCredentials } from '../../lib/api';
import type { AppStore, RootState } from '../../store/store';
import { accountChanged, isUnsent } from '../account/accountSlice';
import { keyring } from '../account/keyring';
import { expire } from '../account/session';
import { selectLanguage } from '../preferences/preferencesSlice';
import { AccountLink } from './accountLink';

const POLL = 5 * SECOND;
const LONGEST_BACKOFF = 60 * SECOND;
/** Longer than the server ever holds a request for quotes. */
const ABSENCE = 10 * SECOND;
const LONGEST_HOLD = 2.5 * SECOND;

const ignore = () => undefined;

/**
 * Keeps a signed-in device in step with its account. A locked phone freezes timers, so it runs on
 * what still arrives: a change in the store, or a reply to the listener's request for quotes.
 */
export class Syncer {
  private link?: AccountLink;
  private running?: Promise<void>;
  private wanted = false;
  private failures = 0;
  private dueAt = 0;
  private quotedAt = 0;
  private keysLoaded = false;
  private stopped = false;
  private state: RootState;
  private readonly unsubscribe: () => void;
  private readonly interceptor: number;

  constructor(private readonly store: AppStore) {
    this.state = store.getState();
    supplyCredentials({
      token: (server) => (keyring.current?.server === server ? keyring.current.token : undefined),
      refused: (token) => {
        if (token === keyring.current?.token) store.dispatch(expire());
      },
    });
    this.interceptor = api.interceptors.response.use(
      (reply) => (reply.config.url === '/quotes' ? this.onQuotes(reply) : reply),
      (error: unknown) => {
        if (!isCancel(error) && isAxiosError(error) && error.config?.url === '/quotes') {
          this.quotedAt = 0;
        }
        throw error;
      },
    );
    this.unsubscribe = store.subscribe(() => this.follow());
    this.distrustDamagedData();
    void this.sync();
  }

  close(): void {
    this.stopped = true;
    this.unsubscribe();
    this.link?.close();
    api.interceptors.response.eject(this.interceptor);
    supplyCredentials(undefined);
  }

  /**
   * After an absence the listener gets its quotes only once the alerts are up to date. It would
   * otherwise speak one that was pushed, or deleted on another device, in the meantime.
   */
  private async onQuotes(reply: AxiosResponse): Promise<AxiosResponse> {
    const now = Date.now();
    const { since } = reply.config.params as { since?: number };
    const wasAway = since === undefined || now - this.quotedAt > ABSENCE;
    this.quotedAt = now;
    if (wasAway && this.state.account.signedIn) {
      await Promise.race([this.sync(), new Promise((late) => setTimeout(late, LONGEST_HOLD))]);
    } else if (now >= this.dueAt && !this.running) void this.sync();
    return reply;
  }

  private follow(): void {
    const before = this.state;
    const state = (this.state = this.store.getState());
    const { signedIn, unreported } = state.account;
    if (state.storage.trouble !== before.storage.trouble) this.distrustDamagedData();
    if (!signedIn) {
      this.link?.close();
      this.link = undefined;
      return;
    }
    // A report cannot wait for its turn: the server pushes within seconds.
    if (unreported.some((id) => !before.account.unreported.includes(id))) {
      this.link?.report().catch(ignore);
    }
    const edited = DOCUMENT_KINDS.some(
      (kind) => state[kind] !== before[kind] && isUnsent(state, kind),
    );
    if (edited || !before.account.signedIn || selectLanguage(state) !== selectLanguage(before)) {
      void this.sync();
    }
  }

  /** Rows that could not be read from the disk would otherwise be synced as deletions. */
  private distrustDamagedData(): void {
    if (this.state.storage.trouble !== 'unreadable') return;
    this.store.dispatch(accountChanged({ ledgers: {} }));
  }

  /** Resolves after a pass that began no earlier than this call. It never rejects. */
  private sync(): Promise<void> {
    this.wanted = true;
    return (this.running ??= Promise.resolve().then(async () => {
      while (this.wanted && !this.stopped) {
        this.wanted = false;
        await this.pass();
      }
      this.running = undefined;
    }));
  }

  private async pass(): Promise<void> {
    let link: AccountLink | undefined;
    try {
      link = await this.openLink();
      await link?.sync();
      this.failures = 0;
    } catch {
      if (!link?.closed) this.failures += 1;
    }
    this.dueAt = Date.now() + Math.min(POLL * 2 ** Math.max(this.failures - 1, 0), LONGEST_BACKOFF);
    const { signedIn, syncFailing } = this.state.account;
    if (signedIn && syncFailing !== this.failures > 0) {
      this.store.dispatch(accountChanged({ syncFailing: !syncFailing }));
    }
  }

  private async openLink(): Promise<AccountLink | undefined> {
    if (!this.keysLoaded) {
      await keyring.load();
      this.keysLoaded = true;
      // An iPhone's keychain outlasts the app, so a new install may find an old token.
      const { account, storage } = this.state;
      if (!account.signedIn && !storage.trouble) await keyring.retire();
    }
    void keyring.revokeRetired();
    if (!this.state.account.signedIn || this.stopped) return undefined;
    const grant = keyring.current;
    if (grant?.server !== serverAddress()) return void this.store.dispatch(expire());
    return (this.link ??= new AccountLink(this.store, grant));
  }
}
