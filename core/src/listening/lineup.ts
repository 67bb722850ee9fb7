import { SECOND } from '../calendar';
import { AlertQueue } from './alertQueue';
import { EventQueue } from './eventQueue';
import type { Host, Sentence } from './host';
import type { Ledger } from './ledger';
import type { Memory, WaitingEvent } from './memory';
import { NewsQueue } from './newsQueue';
import { RequestQueue } from './requestQueue';
import { Rounds } from './rounds';
import type { Situation } from './situation';
import { StatusQueue } from './statusQueue';
import type { Turn } from './turn';

export const QUEUE_SLOTS = 20;
const WAIT_FOR_A_CROWD = 3 * SECOND;

export interface Circumstances {
  /** The sentence that is sounding or sounded last. */
  previous: Sentence | undefined;
  /** Every stock's latest quote is in. */
  quotesSettled: boolean;
  barsFilling: () => boolean;
}

/** Every queue, and the one place that says who speaks next and who is dropped first. */
export class Lineup {
  readonly statuses = new StatusQueue();
  readonly requests = new RequestQueue();
  readonly alerts: AlertQueue;
  readonly events: EventQueue;
  readonly news: NewsQueue;
  readonly rounds: Rounds;
  private marketHadItsTurn = false;
  private marketTurn?: Turn | undefined;

  constructor(
    host: Host,
    private readonly situation: Situation,
    ledger: Ledger,
    memory: Memory,
  ) {
    this.alerts = new AlertQueue(host, situation, ledger, memory.unheard);
    this.events = new EventQueue(situation, ledger, memory.watchlistEvents);
    this.news = new NewsQueue(situation, ledger);
    this.rounds = new Rounds(situation, () => this.news.roundEnded());
  }

  /** The round takes one slot, and so do all of the user's alerts. */
  get slots(): number {
    const shared = Math.min(this.alerts.count, 1) + Number(this.rounds.underWay);
    return shared + this.statuses.slots + this.events.slots + this.news.slots;
  }

  /** Until the server answers or fails to, nothing stored is spoken or thrown away. */
  private get knowsTheTime(): boolean {
    return !!this.situation.clock || this.situation.offline;
  }

  configure(): void {
    for (const queue of [this.alerts, this.events, this.news]) queue.configure();
  }

  tidy(): void {
    if (this.knowsTheTime) for (const queue of [this.alerts, this.events, this.news]) queue.tidy();
    if (this.situation.silence) this.statuses.silence();
    while (this.slots > QUEUE_SLOTS) {
      if (this.rounds.underWay) this.rounds.drop();
      else if (!this.news.evictOldest() && !this.events.evictOldest('market'))
        this.events.evictOldest('watchlist');
    }
  }

  next({ previous, quotesSettled, barsFilling }: Circumstances): Turn | undefined {
    const { pauses, paused, silence, offline, clock, now } = this.situation;
    if (pauses.has('call')) return undefined;
    if (paused || silence) return this.requests.turn() ?? this.news.askedTurn();
    const urgent = this.knowsTheTime ? (this.statuses.turn() ?? this.alerts.turn()) : undefined;
    if (urgent ?? (offline || !clock))
      return urgent ?? this.requests.turn() ?? this.news.askedTurn();

    const crowdMayGrow = ({ event }: WaitingEvent) =>
      now - Date.parse(event.time) < WAIT_FOR_A_CROWD && barsFilling();
    const ahead =
      this.requests.turn() ??
      this.events.turn('watchlist', crowdMayGrow) ??
      this.news.askedTurn() ??
      this.news.dueTurn();
    if (ahead) return ahead;
    const round = quotesSettled ? this.rounds.turn(previous) : undefined;
    this.marketTurn = round && this.marketHadItsTurn ? undefined : this.events.turn('market');
    return this.marketTurn ?? round ?? (this.rounds.underWay ? undefined : this.news.turn());
  }

  /** Whole-market events take one turn between two sentences of a round. */
  began(turn: Turn, { source }: Sentence): void {
    if (turn === this.marketTurn) this.marketHadItsTurn = true;
    else if (source === 'readout') this.marketHadItsTurn = false;
  }
}
