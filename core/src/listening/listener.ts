import type { Adjustment, Trigger } from '../alerts';
import { keyOf } from '../market';
import type { MarketClock, NewsItem, ServedEvent, StockKey } from '../model';
import { catchUpWords, marksSentences, tongueOf } from '../phrasing';
import { BarsShelf } from './barsShelf';
import { stockKeyOf } from './eventGates';
import { FaultWatch } from './faultWatch';
import { FeedLink } from './feedLink';
import type { Host, PauseCause, Setup } from './host';
import { Ledger } from './ledger';
import { Lineup } from './lineup';
import type { Memory } from './memory';
import { Programme } from './programme';
import type { SayOptions } from './requestQueue';
import { Situation } from './situation';
import { Speaker } from './speaker';
import { StockWatch } from './stockWatch';
import { ViewPublisher } from './view';

/**
 * The read-out engine. It has no timers and does no I/O. Commands and the host's replies only note
 * something and wake the host; `tick` then does whatever is due, in one order: take in what arrived,
 * judge it, start a round, save, and hand the speaker the next sentence.
 */
export class Listener {
  private readonly situation: Situation;
  private readonly ledger: Ledger;
  private readonly link: FeedLink;
  private readonly bars: BarsShelf;
  private readonly lineup: Lineup;
  private readonly watch: StockWatch;
  private readonly faults: FaultWatch;
  private readonly programme: Programme;
  private readonly speaker: Speaker;
  private readonly view: ViewPublisher;
  private market: Memory['market'];
  private lastClock?: MarketClock | undefined;
  private state: 'idle' | 'ticking' | 'tickAgain' | 'closed' = 'idle';

  constructor(
    private readonly host: Host,
    setup: Setup,
    memory: Memory,
  ) {
    const situation = (this.situation = new Situation(host, setup, memory.clockOffset));
    this.market = memory.market;
    this.ledger = new Ledger(host, memory);
    this.link = new FeedLink(host, situation);
    this.bars = new BarsShelf(host, situation);
    this.lineup = new Lineup(host, situation, this.ledger, memory);
    this.watch = new StockWatch(situation, this.ledger, this.bars, this.lineup, memory);
    this.faults = new FaultWatch(situation, this.lineup.statuses);
    this.programme = new Programme(situation, this.lineup.rounds, this.lineup.statuses);
    this.speaker = new Speaker(host, situation);
    this.view = new ViewPublisher(host, situation, this.watch, this.bars);
    for (const part of [this.bars, this.watch, this.lineup]) part.configure();
  }

  /** Market time, as of the last tick. */
  now(): number {
    return this.situation.now;
  }

  /** How many of the queue's slots are taken. */
  get queued(): number {
    return this.lineup.slots;
  }

  /** `mono` is any monotonic clock, in milliseconds. Calling it more often than needed is harmless. */
  tick(mono: number): void {
    if (this.state === 'ticking') this.state = 'tickAgain';
    if (this.state !== 'idle') return;
    try {
      do {
        this.state = 'ticking';
        this.doWhatIsDue(mono);
      } while (this.is('tickAgain'));
    } finally {
      if (!this.is('closed')) this.state = 'idle';
    }
  }

  configure(setup: Setup): void {
    const before = this.situation.setup;
    this.situation.configure(setup);
    for (const part of [this.link, this.bars, this.watch, this.lineup]) part.configure();
    if (before.settings !== setup.settings || before.watchlist !== setup.watchlist)
      this.speaker.distrustAudio();
    this.view.invalidate();
    this.host.wake();
  }

  /** Starts the rounds, for one stock if `only` is given. It also ends a pause for unplugging. */
  play(only?: StockKey): void {
    const { programme, situation } = this;
    const resumed = [situation.pauses.delete('unplug'), situation.pauses.delete('system')].includes(
      true,
    );
    if (resumed || !programme.playing || only !== this.lineup.rounds.only) {
      if (this.speaker.sentence?.source === 'readout') this.speaker.cut('skipped');
      programme.play(only);
    }
    this.host.wake();
  }

  stop(): void {
    this.programme.stop();
    this.silenceNow('skipped');
  }

  setMuted(muted: boolean): void {
    this.situation.muted = muted;
    if (muted) this.silenceNow('muted');
    else this.host.wake();
  }

  /** Moves on to the next stock, news item or whatever else is waiting. */
  skip(): void {
    this.speaker.cut('skipped');
    this.host.wake();
  }

  repeat(): void {
    const { last } = this.speaker;
    if (last) this.lineup.requests.repeat(last.turn);
    this.host.wake();
  }

  pause(cause: PauseCause): void {
    this.situation.pauses.add(cause);
    this.lineup.requests.clear();
    this.speaker.cut('interrupted');
    this.host.wake();
  }

  /** The call has ended. */
  resume(): void {
    const { situation, lineup } = this;
    const resumed = [situation.pauses.delete('call'), situation.pauses.delete('system')].includes(
      true,
    );
    if (resumed && !situation.paused)
      lineup.statuses.announce('CATCH_UP', () => catchUpWords(lineup.alerts.count));
    this.host.wake();
  }

  /** Speaks what the user asked to hear, even under Mute and in quiet hours. */
  say(texts: readonly string[], options: SayOptions = {}): void {
    const { setup, tongue } = this.situation;
    this.lineup.requests.say(
      texts,
      options.voice ? tongueOf(options.voice, setup.language) : tongue,
      options,
    );
    this.makeWayForRequest();
  }

  /** Speaks the new highs and lows made so far today. */
  sayMarks(): void {
    const marked = Object.entries(this.watch.marks()).map(([key, marks]) => ({
      stock: this.situation.named(key as StockKey),
      ...marks,
    }));
    this.say(marksSentences(marked, this.situation.tongue));
  }

  readNews(items: readonly NewsItem[]): void {
    this.lineup.news.read(items);
    this.makeWayForRequest();
  }

  /** A push has delivered this alert's firing at `time`, so the app does not speak it again. */
  acknowledge(alertId: string, time: number | string): void {
    this.watch.disarm(alertId, new Date(time).getTime());
    this.host.wake();
  }

  /** The server saw this while the app could not, and nobody has been told. */
  adopt(finding: Trigger | Adjustment): void {
    if ('paused' in finding) {
      this.lineup.alerts.addAdjustment(finding);
    } else {
      this.lineup.alerts.addTrigger(finding, true);
      this.watch.disarm(finding.alertId, finding.time);
    }
    this.host.wake();
  }

  retryNow(): void {
    this.link.restart();
    this.host.wake();
  }

  /** Lets go of every request and sound. An alert that was sounding stays stored as unheard. */
  close(): void {
    this.state = 'closed';
    this.speaker.cut('interrupted');
    this.speaker.offer(undefined, false);
    this.link.restart();
    this.bars.clear();
  }

  private is(state: Listener['state']): boolean {
    return this.state === state;
  }

  private silenceNow(reason: 'skipped' | 'muted'): void {
    this.speaker.cut(reason);
    this.lineup.requests.clear();
    this.lineup.news.abandon();
    this.host.wake();
  }

  private makeWayForRequest(): void {
    const source = this.speaker.sentence?.source;
    if (source === 'request' || source === 'readout' || source === 'news')
      this.speaker.cut('skipped');
    this.speaker.tryOnlineAgain();
    this.host.wake();
  }

  private doWhatIsDue(mono: number): void {
    const { situation, lineup, programme, speaker } = this;
    situation.advance(mono);
    speaker.settle();
    this.takeInArrivals();
    this.faults.tick(programme.playing);
    programme.tick();
    lineup.tidy();
    this.save();
    // A sentence that starts makes another the next, whose audio is then fetched ahead.
    while (this.offerNext());
    this.save();
    this.link.ask();
    const { playing, onAir } = programme;
    this.view.publish({ playing, onAir, only: lineup.rounds.only, sentence: speaker.sentence });
  }

  private takeInArrivals(): void {
    const { situation, lineup } = this;
    const wasOffline = situation.offline;
    const { newMarket, quotes, events, news } = this.link.receive();
    if (wasOffline && !situation.offline) this.speaker.tryOnlineAgain();
    if (newMarket) this.changeMarket();
    if (situation.clock !== this.lastClock) this.faults.noteQuotes(quotes);
    this.lastClock = situation.clock;

    const changed = new Set([...quotes.map(keyOf), ...this.bars.tick()]);
    if (changed.size > 0) this.view.invalidate();
    this.watch.judge(changed);
    for (const event of events) if (!this.isJudgedHere(event)) lineup.events.add(event);
    for (const item of news) lineup.news.add(item);
  }

  /** The app works out a watched stock's highs, lows and crosses itself, whenever it has the bars. */
  private isJudgedHere(event: ServedEvent): boolean {
    if (event.channel !== 'NEW_HIGH_LOW' && event.channel !== 'INDICATOR') return false;
    const key = stockKeyOf(event);
    return !!key && this.situation.watched.has(key) && !this.bars.isMissing(key);
  }

  private changeMarket(): void {
    const { clock } = this.situation;
    const before = this.market;
    if (!clock || clock.marketId === before?.id) return;
    this.market = { id: clock.marketId, feed: clock.feed };
    this.ledger.touch();
    if (!before) return;
    for (const part of [this.watch, this.faults]) part.forgetPrices();
    for (const part of [this.bars, this.ledger.spoken, this.ledger.stories]) part.clear();
    this.lineup.events.drop(() => 'expired');
    this.lineup.news.keep(() => false);
    this.lineup.alerts.drop('expired', () => before.feed !== clock.feed);
  }

  private offerNext(): boolean {
    const { lineup, speaker, link } = this;
    if (this.is('closed')) return false;
    const turn = lineup.next({
      previous: speaker.last?.sentence,
      quotesSettled: link.settled,
      barsFilling: () => this.bars.isFilling,
    });
    const started = speaker.offer(turn, link.settled);
    if (started && turn && speaker.last) lineup.began(turn, speaker.last.sentence);
    return started;
  }

  private save(): void {
    const { situation, ledger, lineup } = this;
    ledger.flush(situation.mono, () => ({
      ...this.watch.toStored(),
      market: this.market,
      clockOffset: situation.clockOffset,
      unheard: lineup.alerts.toStored(),
      watchlistEvents: lineup.events.toStored(),
      spokenAt: ledger.spoken.toStored(),
      storiesAt: ledger.stories.toStored(),
    }));
  }
}
