import { createMp3Encoder } from 'wasm-media-encoders';
import { ENGINE_RATE, joined, levelled, silence, trimmed, type Sound } from './samples';
import { atSpeed } from './stretch';

const encoder = await createMp3Encoder();
const KILOBITS = 48;
/** Some players drop the last MP3 frame, which must not hold the last syllable. */
const TAIL_SECONDS = 0.03;

/** The finished MP3: trimmed, at the asked speed and at the common loudness. */
export function clipOf(sound: Sound, speed: number): Uint8Array {
  const { rate } = sound;
  const speech = levelled({ samples: trimmed(sound), rate });
  const paced = atSpeed({ samples: speech, rate }, speed);
  encoder.configure({
    sampleRate: rate,
    channels: 1,
    bitrate: KILOBITS,
    outputSampleRate: ENGINE_RATE,
  });
  // The encoder reuses its buffer, so the body is copied before it is asked for the rest.
  const body = encoder.encode([joined([paced, silence(TAIL_SECONDS, rate)])]).slice();
  return Buffer.concat([body, encoder.finalize()]);
}
