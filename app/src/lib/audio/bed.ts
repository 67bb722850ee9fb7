import { createAudioPlayer, type AudioPlayer, type AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';
import bedSound from '../../../assets/sounds/bed.wav';
import { setAudioMode } from './audioMode';

const BEAT_MS = 250;
const LONGEST_START_MS = 5000;

export interface BedEvents {
  /** Comes from native code a few times a second, also while JavaScript timers are frozen. */
  beat(): void;
  /** A call, unplugged headphones, another app or the lock screen's Pause: they all look alike. */
  held(): void;
  /** The call ended, or the user pressed Play on the lock screen or the headset. */
  released(): void;
}

export interface BedState {
  onAir: boolean;
  paused: boolean;
  volume: number;
  /** Shown on the lock screen. */
  title(): string;
}

/** The soft loop that keeps a locked phone listening, and that carries the lock-screen controls. */
export class Bed {
  private player?: AudioPlayer;
  private state?: BedState;
  private sounding: 'starting' | 'yes' | 'held' = 'starting';
  private openedAt = 0;

  constructor(private readonly events: BedEvents) {
    void setAudioMode(false);
  }

  follow(state: BedState): void {
    const before = this.state;
    this.state = state;
    if (!state.onAir) return this.close();
    // Only the user's Play starts it over. Doing so unasked would talk over a call, or to a whole bus.
    if (this.sounding === 'held' && before?.paused && !state.paused) this.close();
    if (!this.player) void this.open(state);
    else if (state.volume !== before?.volume) this.player.volume = state.volume;
  }

  /** A phone whose bed never started would fall silent once locked, so that shows as a pause. */
  tick(): void {
    if (!this.player || this.sounding !== 'starting' || Platform.OS === 'web') return;
    if (performance.now() - this.openedAt < LONGEST_START_MS) return;
    this.sounding = 'held';
    this.events.held();
  }

  close(): void {
    const { player } = this;
    if (!player) return;
    this.player = undefined;
    player.pause();
    player.clearLockScreenControls();
    // Until it is released, the player keeps other apps from getting the audio back.
    player.remove();
    player.release();
    void setAudioMode(false);
  }

  private async open({ volume, title }: BedState) {
    const player = createAudioPlayer(bedSound, {
      updateInterval: BEAT_MS,
      keepAudioSessionActive: true,
    });
    this.player = player;
    this.sounding = 'starting';
    this.openedAt = performance.now();
    player.loop = true;
    player.volume = volume;
    player.addListener('playbackStatusUpdate', (status) => {
      if (this.player === player) this.hear(player, status);
    });
    await setAudioMode(true);
    if (this.player !== player) return;
    player.setActiveForLockScreen(true, { title: title() }, { isLiveStream: true });
    player.play();
  }

  private hear(player: AudioPlayer, { playing, isBuffering }: AudioStatus) {
    const before = this.sounding;
    if (playing) {
      this.sounding = 'yes';
      if (before === 'held') this.events.released();
      // The seam of the loop also reports `playing: false`, but leaves the player unpaused.
    } else if (before === 'yes' && !isBuffering && player.paused) {
      this.sounding = 'held';
      this.events.held();
    }
    this.events.beat();
  }
}
