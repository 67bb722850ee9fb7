import type { OnlineVoice } from '@stock-voice-alert/core/model';

export interface Speaker {
  /** The speaker's file in each syllable's folder. */
  file: string;
  /** Each syllable was spoken alone and slowly. This speed brings them to a sentence's pace. */
  tempo: number;
  /** The room noise around a syllable, as a share of its loudest part. */
  noise?: number;
}

/** gcin-voice's man and woman. */
export const SPEAKERS: Partial<Record<OnlineVoice, Speaker>> = {
  mandarin: { file: '3.ogg', tempo: 1.45, noise: 0.04 },
  taiwanese: { file: '5.ogg', tempo: 1.15 },
};
