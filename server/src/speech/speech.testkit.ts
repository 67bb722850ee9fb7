import { MPEGDecoder } from 'mpg123-decoder';
import { expect } from 'vitest';
import { testServer } from '../app.testkit';
import { speechService } from './service';
import { speechSettings } from './settings';

/** The system's gcin-voice, where it is installed. */
export const RECORDINGS = speechSettings({}, 'no-data').recordings;

export async function speechServer(env = {}, options = {}) {
  const server = await testServer({ env, services: [speechService], ...options });
  const tts = (query, headers = {}) =>
    server.get(`/tts?${new URLSearchParams({ voice: 'mandarin', ...query })}`, headers);
  return { ...server, tts };
}

/** Decodes a reply of `/tts`. */
export async function listenTo(reply) {
  expect([reply.statusCode, reply.headers['content-type']]).toEqual([200, 'audio/mpeg']);
  const decoder = new MPEGDecoder();
  await decoder.ready;
  const { channelData, sampleRate: rate, errors } = decoder.decode(reply.rawPayload);
  decoder.free();
  expect(errors).toEqual([]);
  return { samples: channelData[0], rate, seconds: channelData[0].length / rate };
}

export const rms = (samples) =>
  Math.sqrt(samples.reduce((sum, value) => sum + value ** 2, 0) / samples.length);

/** The sound in slices of this many seconds. */
export function slices({ samples, rate }, seconds) {
  const size = Math.round(seconds * rate);
  return Array.from({ length: Math.floor(samples.length / size) }, (_, index) =>
    samples.subarray(index * size, (index + 1) * size),
  );
}

/** The median pitch of the loud parts in hertz, by autocorrelation. */
export function pitchOf(sound) {
  const pitches = slices(sound, 0.04)
    .filter((slice) => rms(slice) > 0.1)
    .map((slice) => {
      let [best, bestLag] = [0, 0];
      for (let lag = Math.round(sound.rate / 450); lag < sound.rate / 65; lag++) {
        let sum = 0;
        for (let at = lag; at < slice.length; at++) sum += slice[at] * slice[at - lag];
        if (sum > best) [best, bestLag] = [sum, lag];
      }
      return sound.rate / bestLag;
    });
  return pitches.sort((one, other) => one - other)[pitches.length >> 1];
}
