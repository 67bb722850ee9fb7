import { SECOND } from '../calendar';
import type { UnspokenReason } from '../model';
import { tongueOf } from '../phrasing';
import { Attempt } from './attempt';
import { Clips, hasSameWords } from './clips';
import type { Host, Sentence, Sound } from './host';
import type { Situation } from './situation';
import type { Outcome, Turn, Utterance } from './turn';

const TRY_ONLINE_AFTER = 30 * SECOND;

/** Well over what the slowest voice needs, so that only a missing callback reaches it. */
const watchdogFor = ({ sentence, speed }: Sound) =>
  5 * SECOND + (sentence.text.length * 0.6 * SECOND) / speed;

/** Sounds one sentence at a time, on the online voice where it can and the device voice where not. */
export class Speaker {
  /** The sentence that is sounding or sounded last, and the turn that it came from. */
  last?: { turn: Turn; sentence: Sentence };
  private sounding?: { utterance: Utterance; sound: Sound; attempt: Attempt<boolean> } | undefined;
  private readonly clips: Clips;
  private onlineFrom = -Infinity;
  private readonly told = { voiceFallback: false, deviceVoiceFailed: false };

  constructor(
    private readonly host: Host,
    private readonly situation: Situation,
  ) {
    this.clips = new Clips(host);
  }

  get sentence(): Sentence | undefined {
    return this.sounding?.sound.sentence;
  }

  /** Takes in the end of a sound and the arrival of audio. */
  settle(): void {
    const { mono } = this.situation;
    if (this.clips.settle(mono) === 'failed') this.onlineFrom = mono + TRY_ONLINE_AFTER;
    const { sounding } = this;
    const outcome = sounding?.attempt.outcome(mono);
    if (!sounding || !outcome) return;
    const { utterance, sound } = sounding;
    if (outcome.result !== false) {
      this.told[sound.clip ? 'voiceFallback' : 'deviceVoiceFailed'] = false;
      return this.finish('heard');
    }
    if (!sound.clip) {
      this.tell('deviceVoiceFailed');
      // Where the device cannot speak, the online voice is the only hope.
      this.onlineFrom = Math.min(this.onlineFrom, mono + 5 * SECOND);
      return this.finish('voiceFailed');
    }
    this.host.voice.discardClip(sound.clip);
    this.onlineFrom = mono + TRY_ONLINE_AFTER;
    this.tell('voiceFallback');
    this.play(utterance, { ...sound, voice: 'device', clip: undefined });
  }

  /** Starts the turn if nothing is sounding, and otherwise gets it ready. Returns whether it started. */
  offer(turn: Turn | undefined, linkIsUp: boolean): boolean {
    if (!turn) {
      this.clips.clear();
      return false;
    }
    const { mono, offline, setup } = this.situation;
    const { voiceId, speed: chosenSpeed } = setup.settings.broadcast;
    const { voice = voiceId, speed = chosenSpeed } = turn;
    const mayStart = !this.sounding && !turn.notYet;

    if (voice === 'device' || offline || mono < this.onlineFrom) {
      if (!mayStart) return false;
      // When the whole connection is failing, that is the news.
      if (voice !== 'device' && linkIsUp) this.tell('voiceFallback');
      this.start(turn, turn.word(setup.language), {
        voice: 'device',
        tongue: setup.language,
        speed,
      });
      return true;
    }

    const tongue = tongueOf(voice, setup.language);
    const wanted = { turnId: turn.id, voice, speed, utterance: turn.word(tongue) };
    const ready = mayStart ? this.clips.take(wanted, mono) : undefined;
    if (ready) {
      const { utterance } = hasSameWords(ready, wanted) ? wanted : ready;
      this.start(turn, utterance, { voice, tongue, speed, clip: ready.clip });
      return true;
    }
    if (!this.sounding) turn.reserve?.();
    this.clips.prepare(wanted, mono);
    return false;
  }

  cut(reason: UnspokenReason): void {
    this.sounding?.attempt.abandon();
    this.finish(reason);
  }

  /** The user changed something, so audio fetched ahead is used only if its words are still right. */
  distrustAudio(): void {
    this.clips.age();
  }

  tryOnlineAgain(): void {
    this.onlineFrom = -Infinity;
  }

  private start(turn: Turn, utterance: Utterance, how: Omit<Sound, 'sentence'>): void {
    const { sentence, tongue = how.tongue } = utterance;
    this.last = { turn, sentence };
    utterance.begin?.();
    this.play(utterance, { ...how, sentence, tongue });
  }

  private play(utterance: Utterance, sound: Sound): void {
    const deadline = this.situation.mono + watchdogFor(sound);
    const attempt = new Attempt<boolean>(
      (reply) => this.host.voice.play(sound, reply),
      deadline,
      () => this.host.wake(),
    );
    this.sounding = { utterance, sound, attempt };
  }

  private finish(outcome: Outcome): void {
    const { sounding } = this;
    this.sounding = undefined;
    if (sounding?.sound.clip) this.host.voice.discardClip(sounding.sound.clip);
    sounding?.utterance.end?.(outcome);
  }

  private tell(kind: keyof Speaker['told']): void {
    if (!this.told[kind]) this.host.notify({ kind });
    this.told[kind] = true;
  }
}
